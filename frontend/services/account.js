import { api, bearer, publicApi } from './api';
import { currentSession, forgetSession, saveSession } from './session';
import { workspaceOf } from './workspace';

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
  workspaceOf(profile.id).queryClient.setQueryData(PROFILE, profile);
}

export const getProfile = () => api.get('/account');

export async function updateProfile(change) {
  const profile = await api.patch('/account', change);
  await saveSession({ ...currentSession(), country: profile.country });
  return profile;
}

async function leavePhone(accountId) {
  const { storage } = workspaceOf(accountId);
  await forgetSession();
  await storage.erase();
}

/** The phone forgets the account at once, even when the server cannot be told. */
export async function signOut() {
  const { accountId, refreshToken } = currentSession();
  await leavePhone(accountId);
  await publicApi.post('/auth/sign-out', { refreshToken }).catch(() => {});
}
