// Serves the backend to the local network, and starts Expo's dev server pointed at it.
// Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';
import { expo, start } from './lib/commands.js';
import { databaseClient, packages } from './lib/setup.js';

await packages.ensure();
await databaseClient.ensure();
(await import('dotenv')).config({ quiet: true });

// Home and office networks first: the other ranges are more often a VPN or a container bridge.
const rank = ({ address }) => ['10.', '192.168.'].findIndex((range) => address.startsWith(range));
const [network] = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .sort((a, b) => rank(b) - rank(a));

const { env } = process;
if (!env.EXPO_PUBLIC_API_URL && !network) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}
env.HOST ||= '0.0.0.0';
env.EXPO_PUBLIC_API_URL ||= `http://${network.address}:${env.PORT || 4040}`;

const { runCommandLine } = await import('../backend/src/cli/index.js');
await runCommandLine(process.argv.slice(0, 2));
if (!process.exitCode) {
  console.log(`The phone will use ${env.EXPO_PUBLIC_API_URL}`);
  const devServer = start(
    ...expo(['start', ...process.argv.slice(2)], {
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: new URL(env.EXPO_PUBLIC_API_URL).hostname },
    }),
  );
  devServer.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('SIGTERM', () => devServer.kill());
}
