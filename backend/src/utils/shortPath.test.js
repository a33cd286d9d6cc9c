import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { withShortPath } from './shortPath.js';

test('a socket lands in its deep folder, even when the temporary folder is as deep', async (t) => {
  const root = await mkdtemp(path.join(tmpdir(), 'deep-'));
  const deep = path.join(root, 'deep'.repeat(40));
  const server = createServer();
  t.after(() => rm(root, { recursive: true }).finally(() => server.close()));
  await mkdir(deep);
  process.env.TMPDIR = deep;

  const listen = (address) => once(server.listen(address), 'listening');
  await withShortPath(path.join(deep, 'socket'), listen);
  assert.deepEqual(await readdir(deep), ['socket']);
});
