import { randomUUID } from 'node:crypto';

export const STAND_IN_CODE = '123456';

/** Accounts that act through the API of the server at `url()`. */
export function driversOf(url) {
  async function request(token, method, route, body) {
    const response = await fetch(url() + route, {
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
  };
}
