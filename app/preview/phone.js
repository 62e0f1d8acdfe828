const KEY = 'phone';
const DEFAULTS = { flightMode: false, fontScale: 1, denied: [], ownerRecognised: true };

const stored = () => ({
  ...DEFAULTS,
  ...JSON.parse(globalThis.localStorage?.getItem(KEY) ?? '{}'),
});
const listeners = new Set();

function change(settings) {
  phone.settings = settings;
  listeners.forEach(listener => listener());
}

/**
 * The pretend phone behind the stand-ins. `settings` is what its owner controls, and `events` is
 * what the app asked it to do. Tests reach it as `globalThis.phone`.
 */
export const phone = {
  settings: stored(),
  events: [],
  record: (kind, details) => phone.events.push({ kind, ...details }),
  set(changes) {
    change({ ...phone.settings, ...changes });
    globalThis.localStorage?.setItem(KEY, JSON.stringify(phone.settings));
  },
  watch(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

globalThis.phone = phone;
globalThis.addEventListener?.('storage', ({ key }) => key === KEY && change(stored()));
