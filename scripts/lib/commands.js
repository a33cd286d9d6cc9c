import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps the build tools from calling their makers' servers. */
const OFFLINE = { CHECKPOINT_DISABLE: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function start(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...env },
    ...options,
  });
}

/** Runs a command to its end, and throws if it fails. */
export async function run(command, args, options) {
  const [code] = await once(start(command, args, options), 'exit');
  if (code !== 0) throw new Error(`Failed: ${[command, ...args].join(' ')}`);
}

/** The command and arguments that run a package's own tool, for `start` and `run`. */
export const tool = (script, ...args) => [
  process.execPath,
  [path.join(ROOT, 'node_modules', script), ...args],
];

export const findOnPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** The same for Expo's command line, with the options that it needs. */
export const expo = (args, options) => [
  ...tool('expo/bin/cli', ...args),
  { cwd: path.join(ROOT, 'frontend'), ...options },
];
