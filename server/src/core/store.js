import { mkdir, opendir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AwsClient } from 'aws4fetch';

const S3_TIMEOUT_MS = 20_000;

// A backend holds bytes by key: `put`, `get`, `remove` and `keys`. A missing key fails with ENOENT.

export function folderBackend(root) {
  async function* keysUnder(prefix) {
    for await (const entry of await opendir(join(root, prefix))) {
      if (entry.isDirectory()) yield* keysUnder(`${prefix}${entry.name}/`);
      else yield prefix + entry.name;
    }
  }
  return {
    async put(key, bytes) {
      await mkdir(dirname(join(root, key)), { recursive: true });
      await writeFile(join(root, key), bytes, { flush: true, mode: 0o600 });
    },
    get: key => readFile(join(root, key)),
    remove: key => rm(join(root, key), { force: true }),
    keys: () => keysUnder(''),
  };
}

/** Its code begins like a lost connection's, so that callers are told to try again. */
const storeFailure = reason =>
  Object.assign(new Error(`The file store at S3_URL failed: ${reason}.`), {
    code: reason === 'NoSuchKey' ? 'ENOENT' : `ECONNSTORE_${reason}`,
  });

const elements = (name, xml) =>
  [...String(xml).matchAll(new RegExp(`<${name}>([^<]+)<`, 'g'))].map(([, text]) => text);

function bucketBackend({ s3Url, s3Region, s3AccessKey, s3SecretKey }) {
  const client = new AwsClient({
    service: 's3',
    region: s3Region,
    accessKeyId: s3AccessKey,
    secretAccessKey: s3SecretKey,
    retries: 2,
  });
  async function send(method, path, body) {
    const signal = AbortSignal.timeout(S3_TIMEOUT_MS);
    const { response, bytes } = await client
      .fetch(`${s3Url.replace(/\/$/, '')}/${path}`, { method, body, signal })
      .then(async response => ({ response, bytes: Buffer.from(await response.arrayBuffer()) }))
      .catch(error => {
        throw storeFailure(error.cause?.code ?? error.name);
      });
    if (!response.ok) throw storeFailure(elements('Code', bytes)[0] ?? response.status);
    return bytes;
  }
  return {
    put: (key, bytes) => send('PUT', key, bytes),
    get: key => send('GET', key),
    remove: key => send('DELETE', key),
    async *keys() {
      for (let after = '', more = true; more;) {
        const listing = await send('GET', `?list-type=2&start-after=${encodeURIComponent(after)}`);
        const keys = elements('Key', listing);
        yield* keys.filter(key => !key.endsWith('/'));
        after = keys.at(-1);
        more = elements('IsTruncated', listing)[0] === 'true';
      }
    },
  };
}

/** The bucket when `S3_URL` is set, else a folder in `DATA_DIR`. */
export const backendOf = config =>
  config.s3Url ? bucketBackend(config) : folderBackend(join(config.dataDir, 'files'));

/** Encrypted files by key, such as `receipts/<id>`. Keys are the server's own, never a user's. */
export function createStore({ config, crypto }) {
  const backend = backendOf(config);
  return {
    put: (key, bytes) => backend.put(key, crypto.seal(bytes)),
    get: async key => crypto.open(await backend.get(key)),
    remove: backend.remove,
  };
}
