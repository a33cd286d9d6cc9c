/** Adds each later reply that `driver` gets to `replies`, as `{ status, headers, body }`. */
export function recordReplies(driver, replies) {
  for (const verb of ['get', 'post', 'patch', 'delete']) {
    const call = driver[verb];
    driver[verb] = async (...args) => {
      const reply = await call(...args);
      replies.push(comparable(reply));
      return reply;
    };
  }
}

/** A reply as plain data, without the header that only tells the time. */
export function comparable({ status, headers, body }) {
  const { date, ...rest } = Object.fromEntries(headers);
  return { status, headers: rest, body: Buffer.isBuffer(body) ? body.toString() : body };
}

/** Every event that a connection has been sent so far. */
export async function allEvents(live) {
  if (live.socket.connected) await live.heard();
  return live.events;
}

export const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
export const idsIn = (value) => new Set(JSON.stringify(value).match(UUID));
