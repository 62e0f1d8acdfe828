import { AppState } from 'react-native';
import { contributions } from '../registry';
import { onReconnect, useConnection } from './connection';
import { http } from './http';
import { load, loadList, queryClient, refresh, refreshShown } from './queries';
import { isLive, onSocket, openSocket } from './socket';
import { wakeWrites } from './writes';

const PROBE_EVERY = 5_000;
const SETTLE = 1_500;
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

function catchUp() {
  wakeWrites();
  refresh();
}

/** While the socket held, its events have kept the offline copies right. */
function resume() {
  wakeWrites();
  (isLive() ? refreshShown : refresh)();
}

export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', s => s === 'active' && listener());
  return () => subscription.remove();
}

/** Keeps a signed-in phone and the server in step. Gives the function that stops it. */
export function startSync(userId) {
  let settling;
  const keepSoon = () => {
    clearTimeout(settling);
    settling = setTimeout(() => keepOfflineCopies().catch(ignore), SETTLE);
  };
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
    onSocket('connect', catchUp),
    onReconnect(resume),
    onForeground(resume),
    queryClient
      .getQueryCache()
      .subscribe(({ action }) => action?.type === 'invalidate' && keepSoon()),
    openSocket(userId),
    ...contributions('start').map(start => start()),
  ];
  return () => {
    clearTimeout(settling);
    clearInterval(probing);
    for (const stop of stops) stop?.();
  };
}
