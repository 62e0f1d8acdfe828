import { v4 as uuid } from 'uuid';
import { http } from './http';
import { useSession } from './session';
import { accessTokenOf, replaceToken } from './tokens';

/** A request as the signed-in user, and never as the next one. A 401 causes one refresh. */
export async function request({ userId = useSession.getState().userId, ...config }) {
  const token = accessTokenOf(userId);
  try {
    return await http({ ...config, token });
  } catch (error) {
    if (error.code !== 'signInRequired') throw error;
    await replaceToken(token);
    return http({ ...config, token: accessTokenOf(userId) });
  }
}

export const get = (url, params) => request({ url, params });

/**
 * A write that must happen now or not at all: a booking, a payment or a call. Offline it fails at
 * once with "needs connection". Every other write goes through the queue.
 */
export const sendNow = (url, data = {}, { method = 'POST', key = uuid() } = {}) =>
  request({ method, url, data, headers: { 'Idempotency-Key': key } });

/** A file's bytes. */
export const download = async (url, params) =>
  new Uint8Array(await request({ url, params, responseType: 'arraybuffer', timeout: 60_000 }));
