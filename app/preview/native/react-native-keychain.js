import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('keychain', 'items');

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function setGenericPassword(username, password, { service }) {
  await set(service, { username, password, service }, store);
  return { service, storage: 'keychain' };
}

export const getGenericPassword = async ({ service }) => (await get(service, store)) ?? false;

export const resetGenericPassword = ({ service }) => del(service, store).then(() => true);
