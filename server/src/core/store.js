import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

function folder(root) {
  return {
    async put(key, bytes) {
      await mkdir(dirname(join(root, key)), { recursive: true });
      await writeFile(join(root, key), bytes, { flush: true, mode: 0o600 });
    },
    get: key => readFile(join(root, key)),
    remove: key => rm(join(root, key), { force: true }),
  };
}

/** Encrypted files by key, such as `receipts/<id>`. Keys are the server's own, never a user's. */
export function createStore({ config, crypto }) {
  const backend = folder(join(config.dataDir, 'files'));
  return {
    put: (key, bytes) => backend.put(key, crypto.seal(bytes)),
    get: async key => crypto.open(await backend.get(key)),
    remove: backend.remove,
  };
}
