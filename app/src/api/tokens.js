import { reportCrash } from '../services/crashReports';
import { keychain } from '../services/keychain';
import { apiError, http } from './http';

const NAME = 'tokens';

let tokens;
let refreshing;
let expiryListener;

export const onExpiry = listener => {
  expiryListener = listener;
};

export async function restoreTokens() {
  tokens = await keychain.get(NAME);
  return tokens;
}

export async function saveTokens(next) {
  tokens = next;
  await keychain.set(NAME, next);
}

export function clearTokens() {
  tokens = undefined;
  return keychain.remove(NAME);
}

/** The access token, but only while `userId` is the one who is signed in. */
export function accessTokenOf(userId) {
  if (!userId || tokens?.userId !== userId) throw apiError({ status: 401, code: 'signInAgain' });
  return tokens.accessToken;
}

async function rotate() {
  const spent = tokens;
  try {
    const data = { refreshToken: spent.refreshToken };
    const next = await http({ method: 'POST', url: '/auth/refresh', data });
    if (tokens === spent) await saveTokens(next);
  } catch (error) {
    if (error.status === 401 && tokens === spent) {
      // Leaving waits for work that may itself be waiting for this refresh.
      tokens = undefined;
      expiryListener().catch(reportCrash);
    }
    throw error;
  } finally {
    refreshing = undefined;
  }
}

/** Replaces a refused access token. However many callers saw it refused, it is refreshed once. */
export async function replaceToken(refused) {
  if (tokens?.accessToken === refused) await (refreshing ??= rotate());
}
