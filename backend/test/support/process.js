import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ENTRY = fileURLToPath(new URL('../../index.js', import.meta.url));
const READY = /^Open (\S+)\/app\/$/m;
const INHERITED = ['PATH', 'HOME', 'TZ', 'TMPDIR', 'SystemRoot'];

const running = new Set();
const killAll = () => running.forEach((child) => child.kill('SIGKILL'));
process.on('exit', killAll);
// The test runner ends a file with SIGTERM, which fires no exit event.
process.once('SIGTERM', () => {
  killAll();
  if (process.listenerCount('SIGTERM') === 0) process.kill(process.pid, 'SIGTERM');
});

/**
 * Launches the real command with only the settings in `env`, and does not wait for it. `ready`
 * gives its address, or rejects with its output if it ends first. `ended` gives `{ code, signal }`,
 * as do `stop` (SIGTERM) and `kill` (SIGKILL). `output()` is all that it has printed so far.
 * `wrapper` is a command that runs Node in its own place, such as `['taskset', '-c', '0']`.
 */
export function launchServerProcess(env, { nodeArgs = [], wrapper = [] } = {}) {
  const [command, ...args] = [...wrapper, process.execPath, ...nodeArgs, ENTRY];
  const inherited = Object.fromEntries(INHERITED.map((name) => [name, process.env[name]]));
  // Away from the repository, so that a developer's .env is not read.
  const child = spawn(command, args, {
    cwd: tmpdir(),
    env: { ...inherited, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  const ended = once(child, 'close').then(([code, signal]) => {
    running.delete(child);
    return { code, signal };
  });

  let printed = '';
  let url;
  const ready = new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        printed += text;
        url ??= printed.match(READY)?.[1];
        if (url) resolve(url);
      });
    }
    ended.then(() => reject(new Error(`The server ended before it listened:\n${printed}`)), reject);
  });
  ready.catch(() => {});

  function end(signal) {
    child.kill(signal);
    return ended;
  }
  return {
    child,
    ready,
    ended,
    output: () => printed,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}

/** `launchServerProcess`, once the server listens at `url`. */
export async function startServerProcess(env, options) {
  const server = launchServerProcess(env, options);
  return { ...server, url: await server.ready };
}
