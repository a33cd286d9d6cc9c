import { Refusal } from '@driver-messaging/common/errors';
import { fromNow, secondsUntil } from '../utils/time.js';
import { lockName } from './locks.js';

const keyOf = (ctx, name) => ctx.secrets.hash('throttle', name);

/**
 * Counts one use of `name` in a rolling window of `period` ms, exactly and across processes, or
 * throws a 429 and counts nothing. Returns the use's id, for `refundUses`.
 */
export async function countUse(ctx, tx, { name, limit, period }) {
  const key = keyOf(ctx, name);
  await lockName(tx, key);
  const oldest = await tx.attempt.findFirst({
    where: { key, expiresAt: { gt: new Date() } },
    orderBy: { expiresAt: 'desc' },
    skip: limit - 1,
  });
  if (oldest) throw new Refusal('limit_requests', { retryAfter: secondsUntil(oldest.expiresAt) });
  return (await tx.attempt.create({ data: { key, expiresAt: fromNow(period) } })).id;
}

/** `countUse` for one or more rules in a transaction of its own: all count, or none. */
export const throttle = (ctx, ...rules) =>
  ctx.db.$transaction(async (tx) => {
    const uses = [];
    for (const rule of rules) uses.push(await countUse(ctx, tx, rule));
    return uses;
  });

export const refundUses = (ctx, ids) => ctx.db.attempt.deleteMany({ where: { id: { in: ids } } });

export const resetThrottles = (ctx, rules) =>
  ctx.db.attempt.deleteMany({ where: { key: { in: rules.map(({ name }) => keyOf(ctx, name)) } } });
