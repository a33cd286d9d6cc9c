import { after, beforeEach } from 'node:test';
import { serve } from '../../src/server.js';
import { onPostgres } from './storage.js';

/**
 * A second server on the database of `server`, which shares no queue or connection with it. The
 * embedded database allows only one, so there the twin is the same server.
 */
export function useTwin(server) {
  const twin = {};
  beforeEach(async () => {
    if (!onPostgres) return Object.assign(twin, { url: server.url, ctx: server.ctx });
    if (twin.ctx) return;
    const { settings, log } = server.ctx;
    Object.assign(twin, await serve(settings, { log, jobs: false }));
  });
  after(() => twin.close?.());
  return twin;
}
