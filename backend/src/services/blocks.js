import { Refusal } from '@driver-messaging/common/errors';
import { findPage } from '../utils/paging.js';
import { findSides, requireSide } from './conversationRows.js';
import { lockAccount } from './locks.js';
import { blockView, changedEvent } from './views.js';

/** Blocks the whole account behind `side`. Returns null if there is none, yet or any more. */
export async function blockOtherSide(ctx, side) {
  if (!side.otherUserId) return null;
  const key = { conversationId: side.id, blockerId: side.userId };
  const block = await ctx.db.$transaction(async (tx) => {
    // Their lock waits out any send in flight, so nothing of theirs arrives after this commits.
    for (const userId of [side.userId, side.otherUserId].sort()) {
      if (!(await lockAccount(tx, userId))) return null;
    }
    return tx.block.upsert({
      where: { conversationId_blockerId: key },
      create: { ...key, blockedUserId: side.otherUserId, createdAt: new Date() },
      update: {},
    });
  });
  if (block) ctx.live.publish(side.userId, 'changed', changedEvent(side.id));
  return block;
}

export async function addBlock(ctx, caller, { conversationId }) {
  const side = await requireSide(ctx.sql, caller.userId, conversationId);
  const block = await blockOtherSide(ctx, side);
  if (!block) throw new Refusal('nobody_to_block');
  return blockView(block, side);
}

export async function viewBlocks(ctx, { userId }, blocks) {
  const ids = blocks.map((block) => block.conversationId);
  const sides = new Map((await findSides(ctx.sql, userId, ids)).map((side) => [side.id, side]));
  // The caller's own account can be purged between the two reads.
  return blocks
    .filter((block) => sides.has(block.conversationId))
    .map((block) => blockView(block, sides.get(block.conversationId)));
}

export async function listBlocks(ctx, caller, query) {
  const where = { blockerId: caller.userId };
  const { items, next } = await findPage(ctx.db.block, query, { where, view: (block) => block });
  return { items: await viewBlocks(ctx, caller, items), next };
}

export async function removeBlock(ctx, { userId }, id) {
  const [removed] = await ctx.sql(
    'DELETE FROM "Block" WHERE id = $1 AND "blockerId" = $2 RETURNING "conversationId"',
    [id, userId],
  );
  if (!removed) throw new Refusal('not_found');
  ctx.live.publish(userId, 'changed', changedEvent(removed.conversationId));
}
