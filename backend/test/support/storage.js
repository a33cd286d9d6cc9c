import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const EMPTY_CLUSTER = fileURLToPath(
  new URL('../../../node_modules/.cache/empty-embedded-database', import.meta.url),
);

/** With TEST_DATABASE_URL the suite runs on that PostgreSQL, and otherwise on the embedded database. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

// Making an embedded database takes seconds, so tests copy one that has no tables yet.
async function copyEmptyCluster(folder) {
  if (!existsSync(EMPTY_CLUSTER)) {
    const { PGlite } = await import('@electric-sql/pglite');
    const draft = `${EMPTY_CLUSTER}-${randomUUID()}`;
    await mkdir(draft, { recursive: true });
    await (await PGlite.create(draft)).close();
    await rename(draft, EMPTY_CLUSTER).catch(() => rm(draft, { recursive: true }));
  }
  await cp(EMPTY_CLUSTER, folder, { recursive: true });
}

async function administer(postgresUrl, statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database. `env` holds the settings that point a server at them. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'driver-messaging-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(postgresUrl, `CREATE DATABASE ${name}`);
  else await copyEmptyCluster(path.join(DATA_DIR, 'database'));

  return {
    env: { DATA_DIR, DATABASE_URL: postgresUrl ? new URL(name, postgresUrl).href : '' },
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
