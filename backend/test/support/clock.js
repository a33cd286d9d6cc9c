import { mock } from 'node:test';

/**
 * Stops the clock of this process, and so of an in-process server, and moves it forward. It never
 * goes back: call `moveClock(0)` to stop it without moving it.
 */
export function moveClock(milliseconds) {
  const now = Date.now() + milliseconds;
  mock.timers.reset();
  mock.timers.enable({ apis: ['Date'], now });
}
