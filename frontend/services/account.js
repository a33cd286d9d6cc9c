import { api, bearer, publicApi } from './api';
import { currentSession, forgetSession, reviseSession, saveSession } from './session';
import { finishSignOuts, noteSignOut } from './signOuts';
import { workspaceOf } from './workspace';

const EXPORT_TIMEOUT_MS = 120_000;

export const PROFILE = ['profile'];

export const requestCode = (email) => publicApi.post('/auth/code', { email });

// A code is good once, so its tokens are kept in case the call after it has to be repeated.
let verified = null;

export async function signIn({ email, code }) {
  if (verified?.email !== email || verified.code !== code) {
    verified = { email, code, ...(await publicApi.post('/auth/verify', { email, code })) };
  }
  const { token, refreshToken } = verified;
  const profile = await publicApi.get('/account', { headers: bearer(token) });
  verified = null;
  await saveSession({ accountId: profile.id, token, refreshToken, country: profile.country });
}

/** The session keeps the country, so that a start without signal knows that setup is done. */
const noteCountry = ({ id, country }) =>
  reviseSession(
    (session) => session.accountId === id && session.country !== country,
    (session) => ({ ...session, country }),
  );

export async function getProfile() {
  const profile = await api.get('/account');
  await noteCountry(profile);
  return profile;
}

export async function updateProfile(change) {
  const profile = await api.patch('/account', change);
  if (currentSession()?.accountId !== profile.id) return;
  const { queryClient } = workspaceOf(profile.id);
  await queryClient.cancelQueries({ queryKey: PROFILE });
  queryClient.setQueryData(PROFILE, profile);
  await noteCountry(profile);
}

async function leavePhone(storage) {
  await forgetSession();
  await storage.erase();
}

/** The phone forgets the account at once, and the server is told as soon as it can be. */
export async function signOut() {
  const { accountId, refreshToken } = currentSession();
  const { storage } = workspaceOf(accountId);
  await noteSignOut(refreshToken);
  await leavePhone(storage);
  await finishSignOuts();
}

export async function deleteAccount() {
  const { accountId } = currentSession();
  // The server ends the live connection first, which may close the workspace before it answers.
  const { storage } = workspaceOf(accountId);
  await api.delete('/account');
  await leavePhone(storage);
}

export const fetchExport = () => api.get('/export', { timeout: EXPORT_TIMEOUT_MS });
