import { createSignal } from '../utils/signal';
import { vault } from './vault';

const KEY = 'session';
const changes = createSignal();

/** `{ accountId, token, refreshToken, country }`, null when signed out, undefined until read. */
let session;

function publish(next) {
  session = next;
  changes.emit();
  return next;
}

export const currentSession = () => session;
export const onSessionChange = changes.subscribe;

export const readSession = async () => publish(JSON.parse(await vault.getItem(KEY)));

export async function saveSession(next) {
  await vault.setItem(KEY, JSON.stringify(next));
  publish(next);
}

export async function forgetSession() {
  await vault.removeItem(KEY);
  publish(null);
}
