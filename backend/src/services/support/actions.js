/** `agent` is `{ operator, note }`: who acts, and why. Record in the action's own transaction. */
export const recordAction = (db, { operator, note }, action, subjectId) =>
  db.supportAction.create({ data: { action, subjectId, operator, note, createdAt: new Date() } });

export const listActions = (ctx, { subject, limit }) =>
  ctx.db.supportAction.findMany({
    where: { subjectId: subject },
    orderBy: { createdAt: 'desc' },
    take: limit,
  });
