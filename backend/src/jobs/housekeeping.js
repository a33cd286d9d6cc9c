import { SESSION_IDLE_LIFE } from '../services/sessions.js';
import { fromNow } from '../utils/time.js';

export async function removeExpiredRows({ db }) {
  const expired = { where: { expiresAt: { lte: new Date() } } };
  await db.attempt.deleteMany(expired);
  await db.signInCode.deleteMany(expired);
  await db.session.deleteMany({ where: { refreshedAt: { lte: fromNow(-SESSION_IDLE_LIFE) } } });
}

/** The embedded database has no autovacuum. This does as that would, for tables that changed enough. */
export async function vacuumEmbedded({ settings, sql }) {
  if (settings.DATABASE_URL) return;
  const tables = await sql(`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables
    WHERE schemaname = current_schema()
      AND greatest(n_dead_tup, n_mod_since_analyze) > 50 + n_live_tup / 10`);
  for (const { name } of tables) await sql(`VACUUM (ANALYZE) ${name}`);
}
