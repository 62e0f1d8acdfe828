import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { i18n } from '../i18n';
import { settings } from '../settings';
import { useConnection } from './connection';
import { apiError, offlineError } from './http';
import { accessTokenOf, replaceToken } from './tokens';

const RETRY_AFTER = 5_000;
const listeners = new Set();
let socket;

/** Calls `handler` with each of the server's `event`s; `connect` is one too. Gives its undoing. */
export function onSocket(event, handler) {
  const listener = { event, handler };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSocketEvent(event, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const stop = onSocket(event, payload => handle(payload));
    return () => void stop();
  }, [event]);
}

/** Whether the server's events are arriving, so that no change goes unheard. */
export const isLive = () => Boolean(socket?.connected);

/** Sends an event and gives the server's answer, or throws as a request would. */
export async function askSocket(event, body) {
  if (!isLive()) throw offlineError();
  const answer = await socket
    .timeout(15_000)
    .emitWithAck(event, body)
    .catch(() => {
      throw offlineError();
    });
  if (answer?.error) throw apiError({ status: 400, ...answer.error });
  return answer;
}

function dispatch(event, payload) {
  for (const listener of [...listeners]) if (listener.event === event) listener.handler(payload);
}

/** Opens the app's one socket, which reconnects with backoff. Gives the function that closes it. */
export function openSocket(userId) {
  let token;
  let timer;
  const own = io(settings.serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: 15_000,
    auth: give => give({ token: (token = accessTokenOf(userId)), language: i18n.language }),
  });
  const follow = () =>
    socket === own && useConnection.getState().linked ? own.connect() : own.disconnect();

  // Socket.IO does not retry by itself once the server has turned it away.
  async function turnedAway(error) {
    if (own.active) return;
    const renewed =
      error.message === 'signInRequired' &&
      (await replaceToken(token).then(
        () => true,
        () => false,
      ));
    if (socket === own) timer = setTimeout(follow, renewed ? 0 : RETRY_AFTER);
  }

  own.onAny(dispatch);
  own.on('connect', () => dispatch('connect'));
  own.on('connect_error', turnedAway);
  own.on('disconnect', reason => reason === 'io server disconnect' && follow());
  const unfollow = useConnection.subscribe(
    (state, before) => state.linked !== before.linked && follow(),
  );
  socket = own;
  follow();

  return () => {
    socket = undefined;
    unfollow();
    clearTimeout(timer);
    own.disconnect();
  };
}
