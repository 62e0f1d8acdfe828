import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const FORMAT = 1;
const NONCE_END = 13;
const TAG_END = NONCE_END + 16;

/** Encryption and keyed hashes, each under its own key derived from the one secret. */
export function createCrypto(secret) {
  const keys = {};
  const keyFor = purpose =>
    (keys[purpose] ??= Buffer.from(hkdfSync('sha256', secret, '', `rafiq ${purpose}`, 32)));
  const sealKey = keyFor('seal');
  const hashKey = keyFor('hash');

  return {
    keyFor,

    /** A keyed hash, for finding or comparing a value without storing it. */
    hash: (purpose, value) =>
      createHmac('sha256', hashKey).update(`${purpose}\n`).update(value).digest('base64url'),

    /** AES-256-GCM, laid out as format byte, nonce, tag, ciphertext. */
    seal(plain) {
      const nonce = randomBytes(NONCE_END - 1);
      const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([Buffer.of(FORMAT), nonce, cipher.getAuthTag(), ...body]);
    },

    open(sealed) {
      const decipher = createDecipheriv('aes-256-gcm', sealKey, sealed.subarray(1, NONCE_END));
      decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
      return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]);
    },
  };
}

export function sameSecret(given, expected) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
