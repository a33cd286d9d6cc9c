import { mkdir } from 'node:fs/promises';
import { createReceiptQueue } from '../services/receipts.js';
import { createSendQueue } from '../services/sending.js';
import { openHub } from '../socket/hub.js';
import { openDatabase } from './database/index.js';
import { createLog } from './log.js';
import { createMail } from './mail.js';
import { checkSecretFitsDatabase, openSecrets } from './secrets.js';

/**
 * Everything that services need, which each takes as its first argument. A context that is not
 * `serving` (the support tool) publishes live events to the servers but has no connections itself.
 */
export async function openContext(settings, { log = createLog(settings), serving = false } = {}) {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, log);
  const { db, sql, withConnection, lanes } = database;
  const ctx = { settings, log, db, sql, withConnection, mail: createMail(settings) };
  try {
    ctx.secrets = await openSecrets(settings);
    await checkSecretFitsDatabase(ctx);
    ctx.live = await openHub(ctx, { serving });
  } catch (error) {
    await database.close();
    throw error;
  }
  ctx.queueSend = createSendQueue(ctx, lanes);
  ctx.queueReceipt = createReceiptQueue(ctx);
  ctx.close = async () => {
    await ctx.live.close();
    await database.close();
  };
  return ctx;
}
