import { AppState } from 'react-native';
import { contributions } from '../registry';
import { isOnline, onReconnect, useConnection } from './connection';
import { http } from './http';
import { load, loadList, onRefresh, refresh, refreshShown } from './queries';
import { isLive, onSocket, openSocket } from './socket';
import { wakeWrites } from './writes';

const PROBE_EVERY = 5_000;
const SETTLE = 1_500;
const KEEP_EVERY = 10 * 60_000;
const ignore = () => {};

/** Fetches what every family member must be able to open offline. Fresh copies cost nothing. */
async function keepOfflineCopies() {
  const { members } = await load('/me');
  for (const member of members) {
    await Promise.allSettled(
      contributions('offline').map(async keep => keep({ member, load, loadList })),
    );
  }
}

export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', s => s === 'active' && listener());
  return () => subscription.remove();
}

/** Keeps a signed-in phone and the server in step. Gives the function that stops it. */
export function startSync(userId) {
  let settling;
  let keptAt = 0;
  function keepAfter(wait) {
    clearTimeout(settling);
    settling = setTimeout(async () => {
      await keepOfflineCopies().catch(ignore);
      keptAt = isOnline() ? Date.now() : 0;
    }, wait);
  }
  function keepSoon() {
    keptAt = 0;
    keepAfter(SETTLE);
  }

  // A phone reconnects on most returns to the app. Open screens are fetched at once, but all the
  // offline copies only now and then, unless a missed notification says that something changed.
  function catchUp(fetchAgain) {
    const before = keptAt;
    wakeWrites();
    fetchAgain();
    keptAt = before;
    keepAfter(Math.max(SETTLE, keptAt + KEEP_EVERY - Date.now()));
  }
  // While the socket held, its events have kept the offline copies right.
  const resume = () => catchUp(isLive() ? refreshShown : refresh);

  const probing = setInterval(() => {
    if (!useConnection.getState().reachable) http({ url: '/health' }).catch(ignore);
  }, PROBE_EVERY);
  keepSoon();

  const stops = [
    ...contributions('live')
      .flatMap(Object.entries)
      .map(([event, paths]) =>
        onSocket(event, payload => refresh(Array.isArray(paths) ? paths : paths(payload))),
      ),
    onSocket('connect', () => catchUp(refresh)),
    onReconnect(resume),
    onForeground(resume),
    onRefresh(keepSoon),
    openSocket(userId),
    ...contributions('start').map(start => start()),
  ];
  return () => {
    clearTimeout(settling);
    clearInterval(probing);
    for (const stop of stops) stop?.();
  };
}
