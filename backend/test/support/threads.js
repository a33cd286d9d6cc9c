export const bodies = (thread) => thread.map((message) => message.body ?? message.quickCode);
export const statuses = (thread) => thread.map((message) => message.status);

/** Runs `work(index)` `count` times at once. */
export const atOnce = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** How many replies there were of each error code, or of each status for successes. */
export function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const key = body.code ?? status;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}
