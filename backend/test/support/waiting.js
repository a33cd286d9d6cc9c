import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE = 60_000;

/** Returns the first truthy result of `check`. The limit only turns a hang into a failure. */
export async function eventually(check, what = String(check)) {
  const deadline = performance.now() + PATIENCE;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await pause(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
