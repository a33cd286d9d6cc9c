/** `{ table: rows }` for every table in the catalogue, so that a new table needs no mention. */
export async function dumpTables({ sql }) {
  const tables = await sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await sql(`SELECT row_to_json(t) AS row FROM "${tablename}" t`);
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}

/** The names of the tables in which any of `needles` appears, whatever its case. */
export async function tablesHolding(ctx, needles) {
  const holds = (rows) => {
    const text = JSON.stringify(rows).toLowerCase();
    return needles.some((needle) => text.includes(needle.toLowerCase()));
  };
  const dump = await dumpTables(ctx);
  return Object.keys(dump)
    .filter((table) => holds(dump[table]))
    .sort();
}
