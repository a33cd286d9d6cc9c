import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { createApp } from '../app.js';
import { openSupportSocket } from './cli/socket.js';
import { openContext } from './config/context.js';
import { startJobs } from './jobs/index.js';
import { openChannel } from './socket/channel.js';
import { OperatorError } from './utils/OperatorError.js';
import { SECOND } from './utils/time.js';

const SHUTDOWN_PATIENCE = 20 * SECOND;

async function listen(httpServer, { HOST, PORT }) {
  await once(httpServer.listen(PORT, HOST), 'listening').catch((error) => {
    const cause = error.code === 'EADDRINUSE' ? 'it is in use' : error.code;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT}: ${cause}. Set HOST or PORT.`);
  });
  const host = { '0.0.0.0': '127.0.0.1', '::': '::1' }[HOST] ?? HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${httpServer.address().port}`;
}

/** Stops taking connections, and waits for the requests in flight as long as is reasonable. */
async function drain(httpServer) {
  const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_PATIENCE);
  await once(httpServer.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Serves HTTP and the live channel, and runs the jobs unless `jobs` is false. */
export async function serve(settings, { log, jobs = true } = {}) {
  const ctx = await openContext(settings, { log, serving: true });
  const httpServer = createServer(createApp(ctx));
  const channel = openChannel(ctx, httpServer);
  const url = await listen(httpServer, settings).catch(async (error) => {
    await ctx.close();
    throw error;
  });
  ctx.publicUrl = settings.PUBLIC_URL ?? url;
  const stopJobs = jobs ? startJobs(ctx) : null;
  const closeSupportSocket = await openSupportSocket(ctx);

  async function close() {
    await Promise.all([drain(httpServer), channel.close(), stopJobs?.(), closeSupportSocket?.()]);
    await ctx.close();
  }
  return { ctx, url, close };
}
