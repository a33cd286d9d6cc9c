import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { ERRORS } from '@driver-messaging/common/errors';
import { ROUTES } from './index.js';
import { describeApi } from './openapi.js';

const readDoc = (name) => readFile(new URL(`../../../docs/${name}`, import.meta.url), 'utf8');

test('docs/openapi.json is what the routes generate (run `npm run openapi`)', async () => {
  const document = JSON.parse(await readDoc('openapi.json'));
  assert.deepEqual(document, JSON.parse(JSON.stringify(describeApi())));
  const operations = Object.values(document.paths).flatMap(Object.keys);
  assert.equal(operations.length, ROUTES.length);
});

test('docs/api.md names only error codes that exist', async () => {
  const table = (await readDoc('api.md')).split('## Errors')[1].split('\n## ')[0];
  const rows = [...table.matchAll(/^\| (\d{3}) .*$/gm)];
  assert.ok(rows.length > 0);
  for (const [row, status] of rows) {
    for (const [, code] of row.matchAll(/`([a-z_]+)`/g)) {
      assert.equal(ERRORS[code]?.status, Number(status), code);
    }
  }
});
