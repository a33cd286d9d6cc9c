-- Counts one use of each of the { key, limit, expiresAt } rules, or of none if one is at its limit.
-- Returns { ids } of the uses, or { retryAt }.
CREATE OR REPLACE FUNCTION count_uses(rules json, at timestamptz) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  rule record;
  full_until timestamptz;
  retry_at timestamptz;
  ids json;
BEGIN
  FOR rule IN SELECT * FROM json_to_recordset(rules) r(key text, "limit" int) ORDER BY key LOOP
    PERFORM pg_advisory_xact_lock(hashtextextended(rule.key, 0));
    SELECT "expiresAt" INTO full_until FROM "Attempt" WHERE key = rule.key AND "expiresAt" > at
    ORDER BY "expiresAt" DESC OFFSET rule."limit" - 1 LIMIT 1;
    retry_at := greatest(retry_at, full_until);
  END LOOP;
  IF retry_at IS NOT NULL THEN RETURN json_build_object('retryAt', retry_at); END IF;

  WITH added AS (
    INSERT INTO "Attempt" (key, "expiresAt")
    SELECT * FROM json_to_recordset(rules) r(key text, "expiresAt" timestamptz) RETURNING key, id
  )
  SELECT json_object_agg(key, id) INTO ids FROM added;
  RETURN json_build_object('ids', ids);
END $$;
