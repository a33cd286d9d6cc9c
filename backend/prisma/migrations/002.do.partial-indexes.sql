CREATE UNIQUE INDEX "PlateClaim_active_key" ON "PlateClaim" ("plateNormalized", "country")
  WHERE "status" = 'active';

CREATE INDEX "Party_mailDueAt_idx" ON "Party" ("mailDueAt") WHERE "mailDueAt" IS NOT NULL;

-- Every send rewrites these rows. Room on their page lets that skip the indexes.
ALTER TABLE "Party" SET (fillfactor = 70);
ALTER TABLE "User" SET (fillfactor = 70);
