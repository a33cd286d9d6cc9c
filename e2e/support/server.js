import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BRIEF_RUN_FLAGS } from '../../backend/test/support/briefRuns.js';
import { startServerProcess } from '../../backend/test/support/process.js';
import { toolSays } from '../../backend/test/support/tool.js';
import { driversOf } from './drivers.js';

const GENEROUS = { LIMIT_MESSAGES_PER_MINUTE: '100000', LIMIT_SIGN_INS_PER_HOUR: '100000' };

/** The real server on a fresh embedded database, with the sign-in stand-in. */
export async function startServer(settings) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'driver-messaging-e2e-'));
  const env = {
    DATA_DIR: dataDir,
    APP_DIR: process.env.APP_DIR && path.resolve(process.env.APP_DIR),
    SIGN_IN_STAND_IN: '1',
    ...GENEROUS,
    ...settings,
  };
  let running = await startServerProcess(env, { nodeArgs: BRIEF_RUN_FLAGS });

  const url = () => running.url;

  return {
    url,
    ...driversOf(url),
    support: (...args) => toolSays({ DATA_DIR: dataDir }, ...args),

    /** Kills the server, runs `whileDown`, and starts it again on the same data. */
    async restart(whileDown) {
      await running.kill();
      await whileDown?.();
      running = await startServerProcess(env, { nodeArgs: BRIEF_RUN_FLAGS });
    },

    async close() {
      await running.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
