import axios from 'axios';
import { i18n } from '../i18n';
import { settings } from '../settings';
import { followServerTime } from './clock';
import { useConnection } from './connection';

const TIMEOUT = 15_000;

/** `status` is 0 when the server was not reached. `message` is ready to show. */
export const apiError = ({ status, code, message, fields }) =>
  Object.assign(new Error(message ?? i18n.t(`errors.${code}`)), {
    name: 'ApiError',
    status,
    code,
    fields,
  });

export const offlineError = () => apiError({ status: 0, code: 'needsConnection' });

/** Whether the same request could succeed later. */
export const isPassing = ({ status }) => [0, 401, 408, 429].includes(status) || status >= 500;

function refusalIn({ data }) {
  return data instanceof ArrayBuffer
    ? JSON.parse(new TextDecoder().decode(data)).error
    : data.error;
}

/** One request. Gives the answer's body, or throws an `apiError`. */
export async function http({ token, headers, ...config }) {
  if (!useConnection.getState().linked) throw offlineError();
  const response = await axios({
    baseURL: settings.serverUrl,
    timeout: TIMEOUT,
    validateStatus: null,
    headers: {
      'Accept-Language': i18n.language,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    ...config,
  }).catch(() => undefined);

  // An answer without our header came from something in between, such as a hotel's login page.
  const serverTime = Number(response?.headers['server-time']);
  if (!serverTime && response?.status === 413) throw apiError({ status: 413, code: 'tooBig' });
  useConnection.setState({ reachable: Boolean(serverTime) });
  if (!serverTime) throw offlineError();
  followServerTime(serverTime);
  if (response.status >= 400) throw apiError({ ...refusalIn(response), status: response.status });
  return response.data;
}
