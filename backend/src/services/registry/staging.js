// Rows wait in a temporary table until every file has been read, so a refused file changes nothing.
import { randomUUID } from 'node:crypto';
import { FUEL_OF_BITS } from './fuels.js';

const SAVE_AT_ONCE = 2000;

const COLUMNS = `country text COLLATE "C", plate text COLLATE "C", line int, make text, model text,
  year int, colour text, fuel int, "testDue" text`;

const keepFirst = (table) => `
  WITH given AS (SELECT * FROM json_populate_recordset(NULL::${table}, $1::text::json)),
  added AS (INSERT INTO ${table} SELECT * FROM given ON CONFLICT DO NOTHING RETURNING line)
  SELECT line, plate FROM given WHERE line NOT IN (SELECT line FROM added)`;

const gatherFuels = (table) => `
  INSERT INTO ${table} AS staged (country, plate, fuel)
  SELECT country, plate, bit_or(fuel)
  FROM json_populate_recordset(NULL::${table}, $1::text::json) GROUP BY country, plate
  ON CONFLICT (country, plate) DO UPDATE SET fuel = staged.fuel | excluded.fuel`;

/** Only the details that the file has are written, and only where they differ. */
function saveNext(table, details) {
  const columns = (prefix) => details.map((detail) => `${prefix}"${detail}"`).join(', ');
  return `
    WITH batch AS (
      SELECT country, plate, make, model, year, colour, ($3::text[])[fuel + 1] AS fuel, "testDue"
      FROM ${table} WHERE (country, plate) > ($1, $2) ORDER BY country, plate LIMIT ${SAVE_AT_ONCE}
    ), saved AS (
      INSERT INTO "RegistryRecord" AS record (country, plate, ${columns('')})
      SELECT country, plate, ${columns('')} FROM batch
      ON CONFLICT (country, plate) DO UPDATE SET (${columns('')}) = ROW(${columns('excluded.')})
      WHERE ROW(${columns('record.')}) IS DISTINCT FROM ROW(${columns('excluded.')})
    )
    SELECT country, plate, count(*) OVER ()::int AS count FROM batch
    ORDER BY country DESC, plate DESC LIMIT 1`;
}

export async function createStage(execute, { layout, details }) {
  const table = `import_${randomUUID().replaceAll('-', '')}`;
  await execute(`CREATE TEMPORARY TABLE ${table} (${COLUMNS}, PRIMARY KEY (country, plate))`);
  const insert = layout.gathers ? gatherFuels(table) : keepFirst(table);

  return {
    layout,
    /** Returns the `{ line, plate }` of records left out because their plate came earlier. */
    add: async (records) => (await execute(insert, [JSON.stringify(records)])).rows,
    /** Copies the rows into the public records, and yields how many after each batch. */
    async *save() {
      const statement = saveNext(table, details);
      const saveAfter = async ({ country, plate }) =>
        (await execute(statement, [country, plate, FUEL_OF_BITS])).rows[0];
      let last = await saveAfter({ country: '', plate: '' });
      while (last) {
        yield last.count;
        last = await saveAfter(last);
      }
    },
    drop: () => execute(`DROP TABLE ${table}`),
  };
}
