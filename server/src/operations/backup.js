import { execFile } from 'node:child_process';
import { randomBytes, scryptSync } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { readConfig } from '../core/config.js';
import { createCrypto } from '../core/crypto.js';
import { connect } from '../core/db/connect.js';
import { checkInstallation, tablesOf } from '../core/db/install.js';
import { StartError } from '../core/errors.js';
import { backendOf, createStore, folderBackend } from '../core/store.js';
import { checkStore } from './store-check.js';

const SALT_BYTES = 16;
const PASSPHRASE_LENGTH = 16;

const configOf = env => readConfig({ mode: 'production', env, features: [] });
const placesIn = folder => ({
  dump: join(folder, 'database.dump'),
  key: join(folder, 'secret-key.sealed'),
  files: folderBackend(join(folder, 'files')),
});

/** The backup carries SECRET_KEY, sealed so that the backup alone opens no IBAN, ID or file. */
function keyCipher({ BACKUP_PASSPHRASE: passphrase = '' }, salt) {
  if (passphrase.length < PASSPHRASE_LENGTH) {
    throw new StartError(`Set BACKUP_PASSPHRASE to at least ${PASSPHRASE_LENGTH} characters.`);
  }
  return createCrypto(scryptSync(passphrase, salt, 32, { N: 2 ** 17, maxmem: 2 ** 28 }));
}

/** Runs one of PostgreSQL's tools. The password stays out of the list of processes. */
async function runTool(tool, { databaseUrl }, ...args) {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, [`--dbname=${url}`, ...args], { env }).catch(error => {
    throw new StartError(
      error.code === 'ENOENT'
        ? `${tool} is not on PATH.`
        : `${tool} failed: ${error.stderr.trim()}`,
    );
  });
}

async function copyFiles(from, to) {
  let copied = 0;
  const copy = async key => {
    const bytes = await from.get(key).catch(error => {
      // A running server may remove a file between its listing and its reading.
      if (error.code !== 'ENOENT') throw error;
    });
    if (!bytes) return;
    await to.put(key, bytes);
    copied += 1;
  };
  await Readable.from(from.keys()).forEach(copy, { concurrency: 8 });
  return copied;
}

async function withDatabase(config, work) {
  const { db, close } = await connect(config, () => {});
  return work(db).finally(close);
}

/** Copies a running installation. Files follow the dump, so every file that it names is there. */
export async function backUp(folder, env) {
  const config = configOf(env);
  const salt = randomBytes(SALT_BYTES);
  const sealedKey = keyCipher(env, salt).seal(config.secretKey);
  await withDatabase(config, async db => {
    const store = createStore({ config, crypto: createCrypto(config.secretKey) });
    await checkInstallation(db, config);
    await checkStore({ db, store, config });
  });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length) throw new StartError(`${folder} is not empty.`);

  const { dump, key, files } = placesIn(folder);
  await runTool('pg_dump', config, '--format=custom', `--file=${dump}`);
  const copied = await copyFiles(backendOf(config), files);
  // Written last: a backup without it was cut short.
  await writeFile(key, Buffer.concat([salt, sealedKey]), { mode: 0o600, flush: true });
  return copied;
}

async function secretKeyOf(path, env) {
  const sealed = await readFile(path).catch(() => {
    throw new StartError(`${path} is missing, so this is not a finished backup.`);
  });
  const cipher = keyCipher(env, sealed.subarray(0, SALT_BYTES));
  try {
    return cipher.open(sealed.subarray(SALT_BYTES)).toString();
  } catch {
    throw new StartError('BACKUP_PASSPHRASE is not the one that this backup was made with.');
  }
}

/** Fills an empty database and the file store. The database comes last, whole or not at all. */
export async function restore(folder, env) {
  const { dump, key, files } = placesIn(folder);
  const secretKey = await secretKeyOf(key, env);
  const config = configOf({ ...env, SECRET_KEY: secretKey });
  if ((await withDatabase(config, tablesOf)).length) {
    throw new StartError('The database at DATABASE_URL is not empty. Restore into a new one.');
  }
  const copied = await copyFiles(files, backendOf(config));
  await runTool('pg_restore', config, '--single-transaction', '--no-owner', '--no-acl', dump);
  return { copied, secretKey };
}
