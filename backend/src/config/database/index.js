import { PrismaClient } from '../../../generated/prisma/index.js';
import { SECOND } from '../../utils/time.js';
import { migrate } from './migrate.js';

/**
 * Opens and migrates PostgreSQL, or else the embedded database. `db` is Prisma. `sql(text, values)`
 * returns rows with less overhead, for the busiest paths; inside a transaction use `sqlIn(tx)`.
 */
export async function openDatabase(settings, log) {
  const driver = settings.DATABASE_URL
    ? await (await import('./postgres.js')).openPostgres(settings, log)
    : await (await import('./embedded.js')).openEmbedded(settings);
  try {
    await driver.withConnection(migrate);
  } catch (error) {
    await driver.close();
    throw error;
  }
  const db = new PrismaClient({
    adapter: driver.adapter,
    transactionOptions: { maxWait: 20 * SECOND, timeout: 60 * SECOND },
  });

  async function close() {
    await db.$disconnect();
    await driver.close();
  }
  return { db, sql: driver.sql, lanes: driver.lanes, close };
}
