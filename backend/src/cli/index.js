import { Command } from 'commander';
import { OperatorError } from '../utils/OperatorError.js';
import { serveCommand } from './serve.js';

/** With no subcommand, serves. */
export async function runCommandLine(argv) {
  const program = new Command('driver-messaging-car-manager')
    .description('Serves the backend and the app. Its subcommands are the support tool.')
    .action(serveCommand);
  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
