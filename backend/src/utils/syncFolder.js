import { open } from 'node:fs/promises';

/** A new name survives a power cut only once its folder is synced, which Windows does not allow. */
export async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
