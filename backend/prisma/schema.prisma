// The tables. Times always come from the server process, so no column defaults to now().
// What Prisma cannot express is beside this file: partial indexes in migrations/, and functions/.

generator client {
  provider   = "prisma-client-js"
  engineType = "client"
  output     = "../generated/prisma"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}

model User {
  id                  String    @id @default(uuid()) @db.Uuid
  /// Null once deletion is requested, which frees the address for a new account.
  email               String?   @unique
  nickname            String?
  country             String?
  /// The language of the mail that the account gets.
  language            String    @default("en")
  notifyMessages      Boolean   @default(true)
  notifyReminders     Boolean   @default(true)
  emailWhenUnread     Boolean   @default(true)
  /// How many messages the account has sent; see Message.sendNumber.
  sentCount           Int       @default(0)
  createdAt           DateTime  @db.Timestamptz(3)
  suspendedAt         DateTime? @db.Timestamptz(3)
  deletionRequestedAt DateTime? @db.Timestamptz(3)

  sessions      Session[]
  devices       Device[]
  vehicles      Vehicle[]
  claims        PlateClaim[]
  parties       Party[]
  blocksMade    Block[]        @relation("blocker")
  blocksAgainst Block[]        @relation("blocked")
  liftedMade    LiftedBlock[]  @relation("blocker")
  liftedAgainst LiftedBlock[]  @relation("blocked")
  reportsMade   Report[]       @relation("reporter")
  reportsAbout  Report[]       @relation("reported")
  reminders     Reminder[]
  mileage       MileageEntry[]
  expenses      Expense[]
  documents     Document[]

  @@index([deletionRequestedAt])
}

model SignInCode {
  emailHash String   @id
  codeHash  String
  tries     Int      @default(0)
  expiresAt DateTime @db.Timestamptz(3)
}

/// One row, which ties the database to the secret that its sessions and documents depend on.
model Installation {
  id                Int    @id
  secretFingerprint String
}

model Session {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @db.Uuid
  /// How often the refresh token has rotated. Tokens are signed, so none is stored.
  generation  Int      @default(0)
  createdAt   DateTime @db.Timestamptz(3)
  refreshedAt DateTime @db.Timestamptz(3)
  /// When the last few rotations happened, in ms, which tells a lost reply from a stolen token.
  rotations   Json

  user   User    @relation(fields: [userId], references: [id], onDelete: Cascade)
  device Device?

  @@index([userId])
  @@index([refreshedAt])
}

model Device {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @db.Uuid
  sessionId String   @unique @db.Uuid
  pushToken String
  platform  String
  updatedAt DateTime @db.Timestamptz(3)

  user    User    @relation(fields: [userId], references: [id], onDelete: Cascade)
  session Session @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@index([userId])
}

/// One use of a throttled action. `key` is a keyed hash, so it names no account or address.
model Attempt {
  id        BigInt   @id @default(autoincrement())
  key       String
  expiresAt DateTime @db.Timestamptz(3)

  @@index([key, expiresAt])
  @@index([expiresAt])
}

model Vehicle {
  id              String   @id @default(uuid()) @db.Uuid
  ownerId         String   @db.Uuid
  clientId        String   @default(uuid()) @db.Uuid
  plateNormalized String
  country         String
  make            String?
  model           String?
  year            Int?
  colour          String?
  fuel            String?
  source          String
  createdAt       DateTime @db.Timestamptz(3)

  owner     User           @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  claims    PlateClaim[]
  reminders Reminder[]
  mileage   MileageEntry[]
  expenses  Expense[]
  totals    ExpenseTotal[]
  documents Document[]

  @@unique([ownerId, clientId])
}

model PlateClaim {
  id              String    @id @default(uuid()) @db.Uuid
  plateNormalized String
  country         String
  vehicleId       String?   @db.Uuid
  userId          String    @db.Uuid
  /// active or released. A partial unique index allows one active claim per plate and country.
  status          String
  createdAt       DateTime  @db.Timestamptz(3)
  releasedAt      DateTime? @db.Timestamptz(3)

  vehicle Vehicle? @relation(fields: [vehicleId], references: [id], onDelete: SetNull)
  user    User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  parties Party[]

  @@index([vehicleId])
  @@index([userId])
}

model Conversation {
  id            String    @id @default(uuid()) @db.Uuid
  targetPlate   String
  targetCountry String
  /// Set while the plate has no holder. Once it has passed, the conversation is expired.
  expiresAt     DateTime? @db.Timestamptz(3)
  /// Set when a claim is released, an account is deleted or the starter claims the plate.
  closedAt      DateTime? @db.Timestamptz(3)
  createdAt     DateTime  @db.Timestamptz(3)

  parties  Party[]
  messages Message[]
  blocks   Block[]
  reports  Report[]

  @@index([targetPlate, targetCountry])
}

/// One side of a conversation. Each has two, and the holder's has no user until there is a claim.
/// The columns that end in UpTo are watermarks on Message.createdAt.
model Party {
  conversationId String    @db.Uuid
  starter        Boolean
  userId         String?   @db.Uuid
  claimId        String?   @db.Uuid
  /// The plate that the other side sees. Null for an unregistered or deleted driver.
  plate          String?
  /// Why this side left: removed_car, support_released, deleted or own_plate.
  leftReason     String?
  sentCount      Int       @default(0)
  /// This side's last message, whether or not a block withheld it.
  sentUpTo       DateTime? @db.Timestamptz(3)
  /// The other side's last message, whether or not a block withheld it.
  offeredUpTo    DateTime? @db.Timestamptz(3)
  /// The other side's last message that reached this side.
  receivedUpTo   DateTime? @db.Timestamptz(3)
  /// The later of sentUpTo and receivedUpTo, which orders the inbox. Null while hidden or empty.
  listedAt       DateTime? @db.Timestamptz(3)
  hiddenUpTo     DateTime? @db.Timestamptz(3)
  /// What this side has really read. Private, unlike the two receipts below, which a block holds.
  seenUpTo       DateTime? @db.Timestamptz(3)
  deliveredUpTo  DateTime? @db.Timestamptz(3)
  readUpTo       DateTime? @db.Timestamptz(3)
  /// When to consider the "a message is waiting" email, and whether this unread spell has had it.
  mailDueAt      DateTime? @db.Timestamptz(3)
  mailed         Boolean   @default(false)

  conversation Conversation @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  user         User?        @relation(fields: [userId], references: [id], onDelete: SetNull)
  claim        PlateClaim?  @relation(fields: [claimId], references: [id], onDelete: SetNull)

  @@id([conversationId, starter])
  @@index([userId])
  @@index([claimId])
}

model Message {
  conversationId String   @db.Uuid
  /// Strictly increasing within a conversation, so it is the order as well as the time.
  createdAt      DateTime @db.Timestamptz(3)
  id             String   @db.Uuid
  senderId       String   @db.Uuid
  clientId       String   @db.Uuid
  /// The sender's nth message, which lets the per-minute limit read one row instead of counting.
  sendNumber     Int
  /// Sent during a block: the recipient never sees it.
  withheld       Boolean  @default(false)
  quickCode      String?
  body           String?

  conversation Conversation @relation(fields: [conversationId], references: [id], onDelete: Cascade)

  @@id([conversationId, createdAt])
  @@unique([senderId, clientId])
  @@index([senderId, sendNumber])
}

model Block {
  id             String   @id @default(uuid()) @db.Uuid
  blockerId      String   @db.Uuid
  blockedUserId  String   @db.Uuid
  conversationId String   @db.Uuid
  /// The blocked account's sentCount when the block began.
  sentBefore     Int      @default(0)
  createdAt      DateTime @db.Timestamptz(3)

  blocker      User         @relation("blocker", fields: [blockerId], references: [id], onDelete: Cascade)
  blocked      User         @relation("blocked", fields: [blockedUserId], references: [id], onDelete: Cascade)
  conversation Conversation @relation(fields: [conversationId], references: [id], onDelete: Cascade)

  @@unique([conversationId, blockerId])
  @@index([blockerId, blockedUserId])
  @@index([blockedUserId])
}

/// The send numbers that a block covered. A message among them may still be waiting for a plate,
/// and must not reach the blocker if they claim it. The row lasts as long as such a message can wait.
model LiftedBlock {
  id            String   @id @db.Uuid
  blockerId     String   @db.Uuid
  blockedUserId String   @db.Uuid
  sentBefore    Int
  sentUntil     Int
  expiresAt     DateTime @db.Timestamptz(3)

  blocker User @relation("blocker", fields: [blockerId], references: [id], onDelete: Cascade)
  blocked User @relation("blocked", fields: [blockedUserId], references: [id], onDelete: Cascade)

  @@index([blockerId])
  @@index([blockedUserId])
}

model Report {
  id             String    @id @default(uuid()) @db.Uuid
  clientId       String    @default(uuid()) @db.Uuid
  reporterId     String?   @db.Uuid
  reportedUserId String?   @db.Uuid
  conversationId String?   @db.Uuid
  plate          String?
  country        String?
  reason         String
  note           String?
  /// A copy of the conversation as the reporter saw it: { other, messages }.
  evidence       Json?
  /// Set when either account is deleted: the report goes once closed, and at this time at the latest.
  eraseAt        DateTime? @db.Timestamptz(3)
  createdAt      DateTime  @db.Timestamptz(3)
  closedAt       DateTime? @db.Timestamptz(3)

  reporter     User?         @relation("reporter", fields: [reporterId], references: [id], onDelete: SetNull)
  reportedUser User?         @relation("reported", fields: [reportedUserId], references: [id], onDelete: SetNull)
  conversation Conversation? @relation(fields: [conversationId], references: [id], onDelete: SetNull)

  @@unique([reporterId, clientId])
  @@index([reportedUserId])
  @@index([conversationId])
  @@index([eraseAt])
}

/// What support did. `subjectId` is a report or an account; it and the note go with the account.
model SupportAction {
  id        String   @id @default(uuid()) @db.Uuid
  action    String
  subjectId String?  @db.Uuid
  operator  String
  note      String?
  createdAt DateTime @db.Timestamptz(3)

  @@index([subjectId])
}

// Calendar dates below are YYYY-MM-DD text, so that no driver can pass them through a time zone.

model Reminder {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @db.Uuid
  clientId  String   @default(uuid()) @db.Uuid
  vehicleId String?  @db.Uuid
  type      String
  title     String?
  dueDate   String
  leadDays  Int
  done      Boolean  @default(false)
  /// The reminder that "Mark renewed" made this one from; unique, so each has one successor.
  renewsId  String?  @unique @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  user    User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  vehicle Vehicle? @relation(fields: [vehicleId], references: [id], onDelete: Cascade)

  @@unique([userId, clientId])
  @@index([userId, createdAt, id])
  @@index([vehicleId])
}

model MileageEntry {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  clientId   String   @default(uuid()) @db.Uuid
  vehicleId  String   @db.Uuid
  date       String
  odometerKm Int
  createdAt  DateTime @db.Timestamptz(3)

  user    User    @relation(fields: [userId], references: [id], onDelete: Cascade)
  vehicle Vehicle @relation(fields: [vehicleId], references: [id], onDelete: Cascade)

  @@unique([userId, clientId])
  @@index([vehicleId, date, createdAt, id])
}

model Expense {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @db.Uuid
  clientId    String   @default(uuid()) @db.Uuid
  vehicleId   String   @db.Uuid
  date        String
  category    String
  amountMinor Int
  currency    String
  note        String?
  createdAt   DateTime @db.Timestamptz(3)

  user    User    @relation(fields: [userId], references: [id], onDelete: Cascade)
  vehicle Vehicle @relation(fields: [vehicleId], references: [id], onDelete: Cascade)

  @@unique([userId, clientId])
  @@index([vehicleId, date, createdAt, id])
}

/// A month's sum of expenses, kept by triggers, so that showing totals never reads every expense.
model ExpenseTotal {
  vehicleId   String @db.Uuid
  month       String
  currency    String
  amountMinor BigInt

  vehicle Vehicle @relation(fields: [vehicleId], references: [id], onDelete: Cascade)

  @@id([vehicleId, month, currency])
}

/// A file that may be on disk with no document: an upload under way, or one whose document has been
/// deleted (a trigger adds those). The row outlives the file, so a crash can strand no file.
model LooseFile {
  storageKey String   @id
  removeAt   DateTime @db.Timestamptz(3)
}

model Document {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  clientId   String   @default(uuid()) @db.Uuid
  vehicleId  String   @db.Uuid
  title      String
  type       String
  storageKey String   @unique
  mime       String
  sizeBytes  Int
  createdAt  DateTime @db.Timestamptz(3)

  user    User    @relation(fields: [userId], references: [id], onDelete: Cascade)
  vehicle Vehicle @relation(fields: [vehicleId], references: [id], onDelete: Cascade)

  @@unique([userId, clientId])
  @@index([vehicleId, createdAt, id])
}

/// Public records, imported by the operator.
model RegistryRecord {
  country String
  plate   String
  make    String?
  model   String?
  year    Int?
  colour  String?
  fuel    String?
  testDue String?

  @@id([country, plate])
}
