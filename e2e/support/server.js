import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerProcess } from '../../backend/test/support/process.js';

export const STAND_IN_CODE = '123456';

const GENEROUS = { LIMIT_MESSAGES_PER_MINUTE: '100000', LIMIT_SIGN_INS_PER_HOUR: '100000' };

/** The real server on a fresh embedded database, with the sign-in stand-in. */
export async function startServer(settings) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'driver-messaging-e2e-'));
  const env = {
    DATA_DIR: dataDir,
    APP_DIR: process.env.APP_DIR && path.resolve(process.env.APP_DIR),
    SIGN_IN_STAND_IN: '1',
    ...GENEROUS,
    ...settings,
  };
  let running = await startServerProcess(env);

  async function request(token, method, route, body) {
    const response = await fetch(running.url + route, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** A new session of the account with this email. `api(method, route, body)` calls as them. */
  async function signIn(email) {
    await request('', 'POST', '/auth/code', { email });
    const tokens = await request('', 'POST', '/auth/verify', { email, code: STAND_IN_CODE });
    return { email, ...tokens, api: (...call) => request(tokens.token, ...call) };
  }

  return {
    url: () => running.url,
    signIn,

    /** An account that has finished Profile setup, and holds `plate` if one is given. */
    async driver({ nickname, plate, country = 'GB' } = {}) {
      const session = await signIn(`${randomUUID()}@example.test`);
      const { api } = session;
      const { id } = await api('PATCH', '/account', { nickname, country });
      const vehicle = plate && (await api('POST', '/vehicles', { plate, country }));
      return {
        ...session,
        id,
        country,
        plate,
        vehicle,
        write: (to, message) =>
          api('POST', '/conversations', { plate: to, country, vehicleId: vehicle?.id, message }),
        reply: ({ id: conversationId }, message) =>
          api('POST', `/conversations/${conversationId}/messages`, message),
      };
    },

    /** Kills the server, runs `whileDown`, and starts it again on the same data. */
    async restart(whileDown) {
      await running.kill();
      await whileDown?.();
      running = await startServerProcess(env);
    },

    async close() {
      await running.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
