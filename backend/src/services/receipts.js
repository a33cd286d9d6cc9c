import { Refusal } from '@driver-messaging/common/errors';
import { createBatcher } from '../utils/batcher.js';
import { unreadMailDueAt } from './unreadMail.js';
import { changedEvent, receiptEvent } from './views.js';

const UNDELIVERED = `
  SELECT me."conversationId" FROM "Party" me
  WHERE me."userId" = $1 AND (
    SELECT other."sentUpTo" > coalesce(me."deliveredUpTo", '-infinity') AND NOT EXISTS (
      SELECT FROM "Block" WHERE "blockerId" = me."userId" AND "blockedUserId" = other."userId"
    )
    FROM "Party" other
    WHERE other."conversationId" = me."conversationId" AND other.starter = NOT me.starter
  )`;

export const createReceiptQueue = (ctx) =>
  createBatcher({
    lanes: 1,
    keyOf: (receipt) => receipt.conversationId,
    async run(receipts) {
      const [{ results }] = await ctx.sql('SELECT record_receipts($1::text::json, $2) AS results', [
        JSON.stringify(receipts),
        unreadMailDueAt(),
      ]);
      return results;
    },
  });

async function recordReceipt(ctx, { userId }, { conversationId, upTo }, read) {
  const moved = await ctx.queueReceipt({
    userId,
    conversationId,
    upTo: upTo && new Date(upTo),
    read,
  });
  if (!moved) throw new Refusal('not_found');
  if (moved.seen) ctx.live.publish(userId, 'changed', changedEvent(conversationId));
  if (moved.status && moved.senderId) {
    const receipt = receiptEvent(conversationId, moved.status, new Date(moved.upTo).toISOString());
    ctx.live.publish(moved.senderId, 'receipt', receipt);
  }
}

export const markDelivered = (ctx, caller, receipt) => recordReceipt(ctx, caller, receipt, false);
export const markRead = (ctx, caller, receipt) => recordReceipt(ctx, caller, receipt, true);

export async function markInboxDelivered(ctx, caller) {
  const undelivered = await ctx.sql(UNDELIVERED, [caller.userId]);
  await Promise.all(undelivered.map((receipt) => markDelivered(ctx, caller, receipt)));
}
