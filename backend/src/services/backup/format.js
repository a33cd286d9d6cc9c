// A backup is a gzipped tar file with these entries:
//
//   manifest.json        first: { format, schemaVersion, createdAt, secret, tables: { name: columns } }
//   tables/NAME/N.json   an array of some of the table's rows, as PostgreSQL writes them in JSON
//   documents/KEY        a document, still encrypted
//   totals.json          last: { rows, documents }
//
// Rows are restored into the schema of `schemaVersion`, and the migrations take them from there.

/** Raise this only when the entries above change, and keep reading the earlier formats. */
export const FORMAT = 1;

export const MANIFEST = 'manifest.json';
export const TOTALS = 'totals.json';
export const ROWS_ENTRY = /^tables\/(?<table>[^/]+)\/\d+\.json$/;
export const DOCUMENT_ENTRY = /^documents\/(?<storageKey>[\w-]+)$/;
