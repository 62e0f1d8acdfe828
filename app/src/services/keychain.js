import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceOf = name => `app.rafiq.${name}`;

/** Secrets that a background sync can read, and that no backup carries to another phone. */
export const keychain = {
  async get(name) {
    const entry = await getGenericPassword({ service: serviceOf(name) });
    return entry ? JSON.parse(entry.password) : undefined;
  },
  set: (name, value) =>
    setGenericPassword(name, JSON.stringify(value), {
      service: serviceOf(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: name => resetGenericPassword({ service: serviceOf(name) }),
};
