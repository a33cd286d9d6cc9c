import { randomUUID } from 'node:crypto';
import { fromNow, HOUR } from '../../utils/time.js';
import { removeFile } from './encryptedFiles.js';

const BATCH = 500;
// Far longer than a request may last, so that no server removes another's upload in progress.
const UPLOAD_GRACE = HOUR;

/** Removes the files of deleted documents, and of uploads that failed or that a crash cut short. */
export async function removeLooseFiles(ctx) {
  let loose;
  do {
    loose = await ctx.db.looseFile.findMany({
      where: { removeAt: { lte: new Date() } },
      take: BATCH,
    });
    const keys = loose.map((file) => file.storageKey);
    for (const storageKey of keys) await removeFile(ctx, storageKey);
    if (keys.length > 0) await ctx.db.looseFile.deleteMany({ where: { storageKey: { in: keys } } });
  } while (loose.length === BATCH);
}

const leaveToJob = (ctx) => (err) => ctx.log.error({ err }, 'files are left for the next sweep');

/** For after a delete, which has succeeded whether or not its files can be removed right now. */
export const sweepFiles = (ctx) => removeLooseFiles(ctx).catch(leaveToJob(ctx));

/** Runs `work(storageKey)`. Whatever it writes under that key is removed unless it calls `keepFile`. */
export async function withNewFile(ctx, work) {
  const storageKey = randomUUID();
  await ctx.db.looseFile.create({ data: { storageKey, removeAt: fromNow(UPLOAD_GRACE) } });
  try {
    return await work(storageKey);
  } finally {
    await ctx.db.looseFile
      .updateMany({ where: { storageKey }, data: { removeAt: new Date() } })
      .then(({ count }) => count > 0 && removeLooseFiles(ctx))
      .catch(leaveToJob(ctx));
  }
}

export const keepFile = (tx, storageKey) => tx.looseFile.delete({ where: { storageKey } });
