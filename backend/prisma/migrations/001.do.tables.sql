CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "email" TEXT,
    "nickname" TEXT,
    "country" TEXT,
    "language" TEXT NOT NULL DEFAULT 'en',
    "notifyMessages" BOOLEAN NOT NULL DEFAULT true,
    "notifyReminders" BOOLEAN NOT NULL DEFAULT true,
    "emailWhenUnread" BOOLEAN NOT NULL DEFAULT true,
    "sentCount" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "suspendedAt" TIMESTAMPTZ(3),
    "deletionRequestedAt" TIMESTAMPTZ(3),

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "SignInCode" (
    "emailHash" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,
    "tries" INTEGER NOT NULL DEFAULT 0,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SignInCode_pkey" PRIMARY KEY ("emailHash")
);

CREATE TABLE "Installation" (
    "id" INTEGER NOT NULL,
    "secretFingerprint" TEXT NOT NULL,

    CONSTRAINT "Installation_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "generation" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "refreshedAt" TIMESTAMPTZ(3) NOT NULL,
    "rotations" JSONB NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Device" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "sessionId" UUID NOT NULL,
    "pushToken" TEXT NOT NULL,
    "platform" TEXT NOT NULL,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Device_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Attempt" (
    "id" BIGSERIAL NOT NULL,
    "key" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Attempt_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Vehicle" (
    "id" UUID NOT NULL,
    "ownerId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "plateNormalized" TEXT NOT NULL,
    "country" TEXT NOT NULL,
    "make" TEXT,
    "model" TEXT,
    "year" INTEGER,
    "colour" TEXT,
    "fuel" TEXT,
    "source" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Vehicle_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PlateClaim" (
    "id" UUID NOT NULL,
    "plateNormalized" TEXT NOT NULL,
    "country" TEXT NOT NULL,
    "vehicleId" UUID,
    "userId" UUID NOT NULL,
    "status" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "releasedAt" TIMESTAMPTZ(3),

    CONSTRAINT "PlateClaim_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Conversation" (
    "id" UUID NOT NULL,
    "targetPlate" TEXT NOT NULL,
    "targetCountry" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3),
    "closedAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Conversation_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Party" (
    "conversationId" UUID NOT NULL,
    "starter" BOOLEAN NOT NULL,
    "userId" UUID,
    "claimId" UUID,
    "plate" TEXT,
    "leftReason" TEXT,
    "sentCount" INTEGER NOT NULL DEFAULT 0,
    "sentUpTo" TIMESTAMPTZ(3),
    "offeredUpTo" TIMESTAMPTZ(3),
    "receivedUpTo" TIMESTAMPTZ(3),
    "listedAt" TIMESTAMPTZ(3),
    "hiddenUpTo" TIMESTAMPTZ(3),
    "seenUpTo" TIMESTAMPTZ(3),
    "deliveredUpTo" TIMESTAMPTZ(3),
    "readUpTo" TIMESTAMPTZ(3),
    "mailDueAt" TIMESTAMPTZ(3),
    "mailed" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "Party_pkey" PRIMARY KEY ("conversationId","starter")
);

CREATE TABLE "Message" (
    "conversationId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "id" UUID NOT NULL,
    "senderId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "sendNumber" INTEGER NOT NULL,
    "withheld" BOOLEAN NOT NULL DEFAULT false,
    "quickCode" TEXT,
    "body" TEXT,

    CONSTRAINT "Message_pkey" PRIMARY KEY ("conversationId","createdAt")
);

CREATE TABLE "Block" (
    "id" UUID NOT NULL,
    "blockerId" UUID NOT NULL,
    "blockedUserId" UUID NOT NULL,
    "conversationId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Block_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Report" (
    "id" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "reporterId" UUID,
    "reportedUserId" UUID,
    "conversationId" UUID,
    "plate" TEXT,
    "country" TEXT,
    "reason" TEXT NOT NULL,
    "note" TEXT,
    "evidence" JSONB,
    "eraseAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "closedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "SupportAction" (
    "id" UUID NOT NULL,
    "action" TEXT NOT NULL,
    "subjectId" UUID,
    "operator" TEXT NOT NULL,
    "note" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SupportAction_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Reminder" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "vehicleId" UUID,
    "type" TEXT NOT NULL,
    "title" TEXT,
    "dueDate" TEXT NOT NULL,
    "leadDays" INTEGER NOT NULL,
    "done" BOOLEAN NOT NULL DEFAULT false,
    "renewsId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Reminder_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "MileageEntry" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "vehicleId" UUID NOT NULL,
    "date" TEXT NOT NULL,
    "odometerKm" INTEGER NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "MileageEntry_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Expense" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "vehicleId" UUID NOT NULL,
    "date" TEXT NOT NULL,
    "category" TEXT NOT NULL,
    "amountMinor" INTEGER NOT NULL,
    "currency" TEXT NOT NULL,
    "note" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Expense_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "ExpenseTotal" (
    "vehicleId" UUID NOT NULL,
    "month" TEXT NOT NULL,
    "currency" TEXT NOT NULL,
    "amountMinor" BIGINT NOT NULL,

    CONSTRAINT "ExpenseTotal_pkey" PRIMARY KEY ("vehicleId","month","currency")
);

CREATE TABLE "LooseFile" (
    "storageKey" TEXT NOT NULL,
    "removeAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "LooseFile_pkey" PRIMARY KEY ("storageKey")
);

CREATE TABLE "Document" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "clientId" UUID NOT NULL,
    "vehicleId" UUID NOT NULL,
    "title" TEXT NOT NULL,
    "type" TEXT NOT NULL,
    "storageKey" TEXT NOT NULL,
    "mime" TEXT NOT NULL,
    "sizeBytes" INTEGER NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Document_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "RegistryRecord" (
    "country" TEXT NOT NULL,
    "plate" TEXT NOT NULL,
    "make" TEXT,
    "model" TEXT,
    "year" INTEGER,
    "colour" TEXT,
    "fuel" TEXT,
    "testDue" TEXT,

    CONSTRAINT "RegistryRecord_pkey" PRIMARY KEY ("country","plate")
);

CREATE UNIQUE INDEX "User_email_key" ON "User"("email");

CREATE INDEX "User_deletionRequestedAt_idx" ON "User"("deletionRequestedAt");

CREATE INDEX "Session_userId_idx" ON "Session"("userId");

CREATE INDEX "Session_refreshedAt_idx" ON "Session"("refreshedAt");

CREATE UNIQUE INDEX "Device_sessionId_key" ON "Device"("sessionId");

CREATE INDEX "Device_userId_idx" ON "Device"("userId");

CREATE INDEX "Attempt_key_expiresAt_idx" ON "Attempt"("key", "expiresAt");

CREATE INDEX "Attempt_expiresAt_idx" ON "Attempt"("expiresAt");

CREATE UNIQUE INDEX "Vehicle_ownerId_clientId_key" ON "Vehicle"("ownerId", "clientId");

CREATE INDEX "PlateClaim_vehicleId_idx" ON "PlateClaim"("vehicleId");

CREATE INDEX "PlateClaim_userId_idx" ON "PlateClaim"("userId");

CREATE INDEX "Conversation_targetPlate_targetCountry_idx" ON "Conversation"("targetPlate", "targetCountry");

CREATE INDEX "Party_userId_idx" ON "Party"("userId");

CREATE INDEX "Party_claimId_idx" ON "Party"("claimId");

CREATE INDEX "Message_senderId_sendNumber_idx" ON "Message"("senderId", "sendNumber");

CREATE UNIQUE INDEX "Message_senderId_clientId_key" ON "Message"("senderId", "clientId");

CREATE INDEX "Block_blockerId_blockedUserId_idx" ON "Block"("blockerId", "blockedUserId");

CREATE INDEX "Block_blockedUserId_idx" ON "Block"("blockedUserId");

CREATE UNIQUE INDEX "Block_conversationId_blockerId_key" ON "Block"("conversationId", "blockerId");

CREATE INDEX "Report_reportedUserId_idx" ON "Report"("reportedUserId");

CREATE INDEX "Report_conversationId_idx" ON "Report"("conversationId");

CREATE INDEX "Report_eraseAt_idx" ON "Report"("eraseAt");

CREATE UNIQUE INDEX "Report_reporterId_clientId_key" ON "Report"("reporterId", "clientId");

CREATE INDEX "SupportAction_subjectId_idx" ON "SupportAction"("subjectId");

CREATE UNIQUE INDEX "Reminder_renewsId_key" ON "Reminder"("renewsId");

CREATE INDEX "Reminder_userId_createdAt_id_idx" ON "Reminder"("userId", "createdAt", "id");

CREATE INDEX "Reminder_vehicleId_idx" ON "Reminder"("vehicleId");

CREATE UNIQUE INDEX "Reminder_userId_clientId_key" ON "Reminder"("userId", "clientId");

CREATE INDEX "MileageEntry_vehicleId_date_createdAt_id_idx" ON "MileageEntry"("vehicleId", "date", "createdAt", "id");

CREATE UNIQUE INDEX "MileageEntry_userId_clientId_key" ON "MileageEntry"("userId", "clientId");

CREATE INDEX "Expense_vehicleId_date_createdAt_id_idx" ON "Expense"("vehicleId", "date", "createdAt", "id");

CREATE UNIQUE INDEX "Expense_userId_clientId_key" ON "Expense"("userId", "clientId");

CREATE UNIQUE INDEX "Document_storageKey_key" ON "Document"("storageKey");

CREATE INDEX "Document_vehicleId_createdAt_id_idx" ON "Document"("vehicleId", "createdAt", "id");

CREATE UNIQUE INDEX "Document_userId_clientId_key" ON "Document"("userId", "clientId");

ALTER TABLE "Session" ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Device" ADD CONSTRAINT "Device_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Device" ADD CONSTRAINT "Device_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES "Session"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Vehicle" ADD CONSTRAINT "Vehicle_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "PlateClaim" ADD CONSTRAINT "PlateClaim_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "PlateClaim" ADD CONSTRAINT "PlateClaim_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Party" ADD CONSTRAINT "Party_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Party" ADD CONSTRAINT "Party_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Party" ADD CONSTRAINT "Party_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "PlateClaim"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Message" ADD CONSTRAINT "Message_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Block" ADD CONSTRAINT "Block_blockerId_fkey" FOREIGN KEY ("blockerId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Block" ADD CONSTRAINT "Block_blockedUserId_fkey" FOREIGN KEY ("blockedUserId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Block" ADD CONSTRAINT "Block_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Report" ADD CONSTRAINT "Report_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Report" ADD CONSTRAINT "Report_reportedUserId_fkey" FOREIGN KEY ("reportedUserId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Report" ADD CONSTRAINT "Report_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Reminder" ADD CONSTRAINT "Reminder_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Reminder" ADD CONSTRAINT "Reminder_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "MileageEntry" ADD CONSTRAINT "MileageEntry_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "MileageEntry" ADD CONSTRAINT "MileageEntry_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Expense" ADD CONSTRAINT "Expense_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Expense" ADD CONSTRAINT "Expense_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "ExpenseTotal" ADD CONSTRAINT "ExpenseTotal_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Document" ADD CONSTRAINT "Document_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Document" ADD CONSTRAINT "Document_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES "Vehicle"("id") ON DELETE CASCADE ON UPDATE CASCADE;

