import { Refusal } from '@driver-messaging/common/errors';
import { JSON_MAX_BYTES } from '@driver-messaging/common/limits';
import { parseInput } from '@driver-messaging/common/schemas/base';
import { Server } from 'socket.io';
import { authenticate, findLiveSessionIds } from '../services/sessions.js';
import { toRefusal } from '../utils/failures.js';
import { SECOND } from '../utils/time.js';
import { CLIENT_EVENTS } from './events.js';

const CONNECTIONS_PER_ACCOUNT = 20;
const OPEN_CALLS_PER_CONNECTION = 64;

const errorView = ({ code, message, status, retryAfter }) => ({
  code,
  message,
  status,
  retryAfter,
});

/** Serves the live channel on the HTTP server's port. */
export function openChannel(ctx, httpServer) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: JSON_MAX_BYTES,
    connectTimeout: 10 * SECOND,
  });
  // The handshake request would otherwise stay in memory as long as its connection.
  io.on('connection', (socket) => (socket.conn.request = null));

  const calls = new Set();
  let closing = false;

  async function answer(socket, { schema, handle }, input, acknowledge) {
    socket.openCalls += 1;
    try {
      if (closing) throw new Refusal('unavailable');
      if (socket.openCalls > OPEN_CALLS_PER_CONNECTION) {
        throw new Refusal('limit_requests', { retryAfter: 1 });
      }
      const result = await handle(ctx, socket.data, parseInput(schema, input), socket);
      acknowledge?.(result);
    } catch (error) {
      const refusal = toRefusal(error, ctx.log);
      acknowledge?.({ error: errorView(refusal) });
    }
    socket.openCalls -= 1;
  }

  function onCall(socket, name, input, acknowledge) {
    if (!CLIENT_EVENTS.has(name)) return;
    const reply = [acknowledge, input].find((argument) => typeof argument === 'function');
    const call = answer(socket, CLIENT_EVENTS.get(name), input, reply);
    calls.add(call);
    call.then(() => calls.delete(call));
  }

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticate(ctx, socket.handshake.auth.token);
      if (ctx.live.connectionCount(socket.data.userId) >= CONNECTIONS_PER_ACCOUNT) {
        throw new Refusal('limit_requests', { retryAfter: 60 });
      }
      next();
    } catch (error) {
      const refusal = toRefusal(error, ctx.log);
      next(Object.assign(new Error(refusal.message), { data: errorView(refusal) }));
    }
  });

  io.on('connection', async (socket) => {
    socket.openCalls = 0;
    socket.onAny((name, input, acknowledge) => onCall(socket, name, input, acknowledge));
    socket.on('disconnect', () => ctx.live.leave(socket));
    ctx.live.join(socket);
    // A sign-out between the handshake and the join found no connection to end.
    const live = await findLiveSessionIds(ctx, [socket.data.sessionId]).catch(() => null);
    if (!live) socket.conn.close();
    else if (live.size === 0) socket.disconnect(true);
  });

  return {
    /** Answers the calls in flight, then drops the connections in a way that makes apps retry. */
    async close() {
      closing = true;
      await Promise.all(calls);
      for (const connection of Object.values(io.engine.clients)) connection.close();
    },
  };
}
