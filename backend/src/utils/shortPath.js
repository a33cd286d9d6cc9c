import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LONGEST_SOCKET_PATH = 100;
const LONGEST_TEMPORARY_FOLDER = 60;

/** The system cuts a long socket path short, so a deep folder is reached through a brief link. */
export async function withShortPath(file, use) {
  if (Buffer.byteLength(file) <= LONGEST_SOCKET_PATH) return use(file);
  const parent = Buffer.byteLength(tmpdir()) <= LONGEST_TEMPORARY_FOLDER ? tmpdir() : '/tmp';
  const scratch = await mkdtemp(path.join(parent, 'socket-'));
  try {
    await symlink(path.dirname(file), path.join(scratch, 'to'));
    return await use(path.join(scratch, 'to', path.basename(file)));
  } finally {
    await rm(scratch, { recursive: true });
  }
}
