import { loadSettings } from '../config/settings.js';
import { serve } from '../server.js';

export async function serveCommand() {
  const settings = loadSettings();
  const { ctx, url, close } = await serve(settings);

  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= close()));

  ctx.log.info({ url }, 'listening');
  console.log(`Open ${url}/app/`);
  if (settings.SIGN_IN_STAND_IN) console.log('The stand-in is on: any email signs in with 123456.');
  else if (!ctx.mail) console.log('No mail server is set, so sign-in codes appear here.');
}
