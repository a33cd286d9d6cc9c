// npm runs this after installing, and before packing for a tarball or an install from git.
import { browserApp, databaseClient, packages } from './lib/setup.js';

packages.markDone();
await databaseClient.ensure();
if (process.env.npm_command !== 'ci') await browserApp.ensure();
