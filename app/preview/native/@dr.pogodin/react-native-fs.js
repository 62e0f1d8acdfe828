import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('files', 'paths');
const FOLDER = 'folder';

const plain = path => path.replace(/^file:\/\//, '');
const missing = path =>
  Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), { code: 'ENOENT' });
const atOrBelow = async path =>
  (await keys(store)).filter(key => key === plain(path) || key.startsWith(`${plain(path)}/`));

export const CachesDirectoryPath = '/caches';
export const TemporaryDirectoryPath = CachesDirectoryPath;
export const DocumentDirectoryPath = '/documents';

export const mkdir = path => set(plain(path), FOLDER, store);
export const exists = async path => (await atOrBelow(path)).length > 0;

export async function readdir(path) {
  const names = (await atOrBelow(path)).map(key => key.slice(plain(path).length).split('/')[1]);
  return [...new Set(names)].filter(Boolean);
}

export async function writeFile(path, content, encoding) {
  if (!(await exists(plain(path).replace(/\/[^/]*$/, '')))) throw missing(path);
  const bytes = encoding === 'base64' ? toByteArray(content) : new TextEncoder().encode(content);
  await set(plain(path), bytes, store);
}

export async function readFile(path, encoding) {
  const bytes = await get(plain(path), store);
  if (!bytes || bytes === FOLDER) throw missing(path);
  return encoding === 'base64' ? fromByteArray(bytes) : new TextDecoder().decode(bytes);
}

export async function unlink(path) {
  const found = await atOrBelow(path);
  if (!found.length) throw missing(path);
  await delMany(found, store);
}

export async function hash(path, algorithm) {
  const bytes = toByteArray(await readFile(path, 'base64'));
  const digest = await crypto.subtle.digest(algorithm.replace('sha', 'SHA-'), bytes);
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}
