// npm runs this after installing, and before packing for a tarball or an install from git.
import { existsSync } from 'node:fs';
import { browserApp, databaseClient, packages } from './lib/setup.js';

// For `npm install -g GIT_URL`, npm gets here without having installed the clone's packages.
if (existsSync('node_modules/prisma')) packages.markDone();
await packages.ensure();
await databaseClient.ensure();
if (process.env.npm_command !== 'ci') await browserApp.ensure();
