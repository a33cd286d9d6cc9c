import { OperatorError } from '../utils/OperatorError.js';

export const EXIT_FAILED = 1;
export const EXIT_USAGE = 2;

/** Runs `work`, prints why it failed if it did, and returns the exit code. */
export async function runReporting(terminal, work) {
  try {
    return (await work()) ?? 0;
  } catch (error) {
    // A system error's message names its cause and its file, which is all that an operator needs.
    const expected = error instanceof OperatorError || error.syscall;
    for (const line of (expected ? error.message : error.stack).split('\n')) {
      await terminal.warn(line);
    }
    return EXIT_FAILED;
  }
}
