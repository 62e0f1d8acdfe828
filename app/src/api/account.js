import { setLanguage } from '../i18n';
import { contributions } from '../registry';
import { dropAllKeptFiles } from '../services/keptFiles';
import { keychain } from '../services/keychain';
import { usePreferences } from '../services/preferences';
import { clearScratch } from '../services/scratch';
import { openVault } from '../services/vault';
import { onReconnect, watchNetwork } from './connection';
import { copiesIn } from './copies';
import { http, isPassing } from './http';
import { queryClient } from './queries';
import { useSession } from './session';
import { startSync } from './sync';
import { clearTokens, onExpiry, restoreTokens, saveTokens } from './tokens';
import { closeWrites, openWrites, submit } from './writes';

const LEFT = 'left sign-ins';

let booting;
let stopSync;

async function enter(userId) {
  const vault = await openVault(userId);
  useSession.setState({ vault });
  await openWrites({ userId, vault });
  usePreferences.setState({ userId });
  useSession.setState({ userId, memberId: null, expired: false });
  stopSync = startSync(userId);
}

async function leave({ expired }) {
  stopSync();
  closeWrites();
  copiesIn(useSession.getState().vault).close();
  await Promise.allSettled(contributions('signOut').map(async forget => forget()));
  await clearTokens();
  usePreferences.setState({ userId: null });
  useSession.setState({ userId: null, vault: null, memberId: null, expired });
  queryClient.clear();
  await clearScratch();
}

const leftSignIns = async () => (await keychain.get(LEFT)) ?? [];

/** Ends, on the server, each sign-in that this phone has left. One left offline waits until now. */
async function endLeftSignIns() {
  const ended = [];
  for (const refreshToken of await leftSignIns()) {
    await http({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }).then(
      () => ended.push(refreshToken),
      error => isPassing(error) || ended.push(refreshToken),
    );
  }
  if (!ended.length) return;
  // Another may have been left meanwhile.
  const remaining = (await leftSignIns()).filter(token => !ended.includes(token));
  await (remaining.length ? keychain.set(LEFT, remaining) : keychain.remove(LEFT));
}

/** The server ended the sign-in. The cache goes, as the phone may be lost; unsent work waits. */
async function expire() {
  const { vault } = useSession.getState();
  await leave({ expired: true });
  await vault.clear('cache');
}

async function restore() {
  await Promise.all([usePreferences.persist.rehydrate(), watchNetwork(), clearScratch()]);
  const { language, userId } = usePreferences.getState();
  if (language) await setLanguage(language);
  onExpiry(expire);
  // The iOS keychain outlives a reinstall, so tokens count only beside their user's preferences.
  if (userId && (await restoreTokens())?.userId === userId) await enter(userId);
  useSession.setState({ ready: true });
  onReconnect(endLeftSignIns);
  endLeftSignIns();
}

/** Opens the last sign-in without the network. A background task calls it too. */
export function boot() {
  booting ??= restore().catch(error => {
    booting = undefined;
    throw error;
  });
  return booting;
}

export const requestCode = identifier =>
  http({ method: 'POST', url: '/auth/otp/request', data: { identifier } });

export async function signIn(data) {
  const tokens = await http({ method: 'POST', url: '/auth/otp/verify', data });
  await saveTokens(tokens);
  useSession.setState({ codeEntered: true });
  await enter(tokens.userId);
}

/** Ends the sign-in. Unless `keepData`, wipes all that the user has on this phone. */
export async function signOut({ keepData = false } = {}) {
  const { userId, vault } = useSession.getState();
  const { refreshToken } = await restoreTokens();
  await keychain.set(LEFT, [...(await leftSignIns()), refreshToken]);
  await leave({ expired: false });
  if (!keepData) {
    usePreferences.setState({ biometricLock: false });
    await Promise.all([vault.destroy(), dropAllKeptFiles(userId)]);
  }
  endLeftSignIns();
}

/** Changes the app's language at once, and that of the user's SMS when the server is reached. */
export async function chooseLanguage(language) {
  await setLanguage(language);
  usePreferences.setState({ language });
  if (!useSession.getState().userId) return;
  const body = { language };
  await submit({ kind: 'language', method: 'PUT', path: '/me/language', body, wait: false });
}
