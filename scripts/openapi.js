import { writeFile } from 'node:fs/promises';
import { describeApi } from '../backend/src/routes/openapi.js';

const file = new URL('../docs/openapi.json', import.meta.url);
await writeFile(file, `${JSON.stringify(describeApi(), null, 2)}\n`);
