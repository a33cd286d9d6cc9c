ALTER TABLE "Block" ADD COLUMN "sentBefore" INTEGER NOT NULL DEFAULT 0;

CREATE TABLE "LiftedBlock" (
    "id" UUID NOT NULL,
    "blockerId" UUID NOT NULL,
    "blockedUserId" UUID NOT NULL,
    "sentBefore" INTEGER NOT NULL,
    "sentUntil" INTEGER NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "LiftedBlock_pkey" PRIMARY KEY ("id")
);

CREATE INDEX "LiftedBlock_blockerId_idx" ON "LiftedBlock"("blockerId");

CREATE INDEX "LiftedBlock_blockedUserId_idx" ON "LiftedBlock"("blockedUserId");

ALTER TABLE "LiftedBlock" ADD CONSTRAINT "LiftedBlock_blockerId_fkey" FOREIGN KEY ("blockerId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "LiftedBlock" ADD CONSTRAINT "LiftedBlock_blockedUserId_fkey" FOREIGN KEY ("blockedUserId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;
