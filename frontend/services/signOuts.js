// Sessions that this phone has left, kept until the server has ended them too.
import { createTurns } from '../utils/turns';
import { publicApi } from './api';
import { vault } from './vault';

const KEY = 'signOuts';
const changeInTurn = createTurns();
const sendInTurn = createTurns();

const stored = async () => JSON.parse(await vault.getItem(KEY)) ?? [];

const change = (revise) =>
  changeInTurn(async () => {
    const tokens = revise(await stored());
    await (tokens.length > 0 ? vault.setItem(KEY, JSON.stringify(tokens)) : vault.removeItem(KEY));
  });

export const noteSignOut = (refreshToken) => change((tokens) => [...tokens, refreshToken]);

/** Never fails: what the server could not be told stays for the next call. */
export const finishSignOuts = () =>
  sendInTurn(async () => {
    for (const refreshToken of await stored()) {
      await publicApi.post('/auth/sign-out', { refreshToken });
      await change((tokens) => tokens.filter((token) => token !== refreshToken));
    }
  }).catch(() => {});
