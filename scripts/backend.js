// Runs the backend's command line, which serves or takes the support tool's subcommands.
import { databaseClient, packages } from './lib/setup.js';

await packages.ensure();
await databaseClient.ensure();
await import('../backend/index.js');
