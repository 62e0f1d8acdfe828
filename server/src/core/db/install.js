import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { createCrypto } from '../crypto.js';
import { StartError } from '../errors.js';
import { lock } from './sql.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const files = await readdir(MIGRATIONS);
  const load = async file => [file.replace('.js', ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

const keyCheckOf = secret => createCrypto(secret).hash('key check', '');

export async function tablesOf(db) {
  const { rows } =
    await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(db);
  return rows.map(row => row.tablename);
}

async function markEmptyDatabase(db, { mode, secretKey }) {
  if ((await tablesOf(db)).length) return;
  await sql`create table installation (
    mode text not null, key_check text not null, demo_secret text, store_mark uuid,
    demo_seeded boolean not null default false, demo_clock_offset bigint not null default 0
  )`.execute(db);
  const demoSecret = mode === 'demo' ? randomBytes(32).toString('hex') : null;
  await db
    .insertInto('installation')
    .values({ mode, demoSecret, keyCheck: keyCheckOf(demoSecret ?? secretKey) })
    .execute();
}

/** Makes sure that the database is ours, of this mode and under this key, and gives its record. */
export async function checkInstallation(db, config) {
  if (!(await tablesOf(db)).includes('installation')) {
    throw new StartError(
      'This database was not created by Rafiq. A first start needs an empty one.',
    );
  }
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (installation.mode !== config.mode) {
    throw new StartError(
      `This is a ${installation.mode} database; ${config.mode} mode refuses it.`,
    );
  }
  const secret = installation.demoSecret ?? config.secretKey;
  if (keyCheckOf(secret) !== installation.keyCheck) {
    throw new StartError('SECRET_KEY is not the key that this database was encrypted with.');
  }
  return { ...installation, secret };
}

/** Claims an empty database or checks ours, then migrates it. Processes may do so together. */
export async function install(db, config) {
  const installation = await db.transaction().execute(async trx => {
    await lock(trx, 'install');
    await markEmptyDatabase(trx, config);
    return checkInstallation(trx, config);
  });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/^corrupted migrations: previously executed/.test(error?.message)) {
    throw new StartError('This database was upgraded by a newer release of Rafiq. Run that one.');
  }
  if (error) throw error;
  return installation;
}
