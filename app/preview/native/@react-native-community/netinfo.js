import { phone } from '../../phone';

function state() {
  const isConnected = !phone.settings.flightMode && globalThis.navigator?.onLine !== false;
  return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: null };
}

export default {
  configure() {},
  fetch: async () => state(),
  addEventListener(listener) {
    const tell = () => listener(state());
    globalThis.addEventListener?.('online', tell);
    globalThis.addEventListener?.('offline', tell);
    return phone.watch(tell);
  },
};
