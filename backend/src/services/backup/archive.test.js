import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { scratchFolder } from '../../../test/support/tool.js';

const WRITE_TOO_MUCH = `
  import { randomBytes } from 'node:crypto';
  import { writeArchive } from ${JSON.stringify(import.meta.resolve('./archive.js'))};
  for (const size of [2_000, 200_000]) {
    await writeArchive('backup.tar.gz', async (add) => {
      for (let part = 0; part < 50; part++) await add(String(part), randomBytes(size));
    }).catch((error) => console.log(error.code));
  }`;

test('a disk with no room fails the backup by its cause, and leaves no file', async () => {
  const cwd = scratchFolder();
  const node = [process.execPath, '--input-type=module', '-e', WRITE_TOO_MUCH];
  const limited = ['-c', 'ulimit -f 20 && exec "$@"', 'sh', ...node];
  const { stdout } = await promisify(execFile)('sh', limited, { cwd });
  assert.equal(stdout, 'EFBIG\nEFBIG\n');
  assert.deepEqual(await readdir(cwd), []);
});
