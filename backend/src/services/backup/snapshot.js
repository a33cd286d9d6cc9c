import { randomUUID } from 'node:crypto';
import { findTables, quoteName } from './catalogue.js';

const ROWS_AT_ONCE = 1000;

/**
 * Calls `use({ schemaVersion, tables, rowsOf })` on every table as it was at one instant.
 * `rowsOf(table)` yields arrays of rows, each as JSON text, so that no value passes through a
 * JavaScript type. The cursors outlive their transaction: on the embedded database an open one
 * would stop the server for as long as the backup took.
 */
export const withSnapshot = (ctx, use) =>
  ctx.withConnection(async (execute) => {
    const tables = await findTables(execute);
    const { rows } = await execute('SELECT max(version)::int AS version FROM schemaversion');
    const cursors = new Map(Object.keys(tables).map((table) => [table, quoteName(randomUUID())]));
    const declarations = [...cursors].map(
      ([table, cursor]) => `
        DECLARE ${cursor} NO SCROLL CURSOR WITH HOLD FOR
        SELECT row_to_json(t.*)::text AS json FROM ${quoteName(table)} t`,
    );
    // The statements of one script are one transaction.
    await execute(['SET TRANSACTION ISOLATION LEVEL REPEATABLE READ', ...declarations].join(';'));

    async function* rowsOf(table) {
      const fetchMore = async () =>
        (await execute(`FETCH ${ROWS_AT_ONCE} FROM ${cursors.get(table)}`)).rows;
      for (let batch = await fetchMore(); batch.length > 0; batch = await fetchMore()) {
        yield batch.map((row) => row.json);
      }
    }
    try {
      return await use({ schemaVersion: rows[0].version, tables, rowsOf });
    } finally {
      for (const cursor of cursors.values()) await execute(`CLOSE ${cursor}`);
    }
  });
