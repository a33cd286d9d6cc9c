import { browserApp, packages } from './lib/setup.js';

await packages.ensure();
await browserApp.ensure();
await import('./backend.js');
