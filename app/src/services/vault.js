import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { v5 as nameHash } from 'uuid';
import { keychain } from './keychain';
import { storage } from './storage';

const FORMAT = 'v1';

async function keysUnder(prefix) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function secretOf(name, prefix) {
  const kept = await keychain.get(name);
  if (kept) return toByteArray(kept);
  // Whatever a lost key encrypted can never be read again.
  await storage.removeMany(await keysUnder(prefix));
  const secret = randomBytes(48);
  await keychain.set(name, fromByteArray(secret));
  return secret;
}

/**
 * One user's encrypted JSON values, each under an `area` (such as `drafts`) and a `name`. The key
 * is in the keychain. Names are hashed, and changes reach storage in the order they were made.
 */
export async function openVault(userId) {
  const prefix = `${FORMAT}/${userId}/`;
  const secretName = `vault.${userId}`;
  const secret = await secretOf(secretName, prefix);
  const cipher = () => managedNonce(xchacha20poly1305)(secret.subarray(0, 32));
  const seal = bytes => fromByteArray(cipher().encrypt(bytes));
  const open = text => cipher().decrypt(toByteArray(text));
  const parse = text => JSON.parse(new TextDecoder().decode(open(text)));
  const keyOf = (area, name) => `${prefix}${area}/${nameHash(name, secret.subarray(32))}`;

  let destroyed = false;
  let last = Promise.resolve();
  function inTurn(step) {
    const result = last.then(step);
    last = result.catch(() => {});
    return result;
  }
  const removeUnder = async under => storage.removeMany(await keysUnder(under));

  return {
    seal,
    open,
    async get(area, name) {
      const text = await inTurn(() => storage.getItem(keyOf(area, name)));
      return text ? parse(text) : undefined;
    },
    async all(area) {
      const texts = await inTurn(async () => storage.getMany(await keysUnder(`${prefix}${area}/`)));
      return Object.values(texts).map(parse);
    },
    set(area, name, value) {
      const text = seal(new TextEncoder().encode(JSON.stringify(value)));
      return inTurn(() => destroyed || storage.setItem(keyOf(area, name), text));
    },
    remove: (area, name) => inTurn(() => storage.removeItem(keyOf(area, name))),
    clear: area => inTurn(() => removeUnder(`${prefix}${area}/`)),
    async destroy() {
      destroyed = true;
      await inTurn(() => removeUnder(prefix));
      await keychain.remove(secretName);
    },
  };
}
