import path from 'node:path';

// Apart from embedded.js, so that asking where the database is does not load it.
export const embeddedFolder = (settings) => path.join(settings.DATA_DIR, 'database');
