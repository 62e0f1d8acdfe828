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

async function markEmptyDatabase(db, { mode, secretKey }) {
  const { rows } =
    await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(db);
  if (rows.some(row => row.tablename === 'installation')) return;
  if (rows.length)
    throw new StartError('This database was not created by Rafiq. Give it an empty one.');
  await sql`create table installation (
    mode text not null, key_check text not null, demo_secret text,
    demo_seeded boolean not null default false, demo_clock_offset bigint not null default 0
  )`.execute(db);
  const demoSecret = mode === 'demo' ? randomBytes(32).toString('hex') : null;
  await db
    .insertInto('installation')
    .values({ mode, demoSecret, keyCheck: keyCheckOf(demoSecret ?? secretKey) })
    .execute();
}

/** Makes sure that the database is ours and of this mode, migrates it, and gives its record. */
export async function install(db, config) {
  const installation = await db.transaction().execute(async trx => {
    await lock(trx, 'install');
    await markEmptyDatabase(trx, config);
    return trx.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  });
  if (installation.mode !== config.mode) {
    throw new StartError(
      `This is a ${installation.mode} database; ${config.mode} mode refuses it.`,
    );
  }
  const secret = installation.demoSecret ?? config.secretKey;
  if (keyCheckOf(secret) !== installation.keyCheck) {
    throw new StartError('SECRET_KEY is not the key that this database was encrypted with.');
  }
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
  return { ...installation, secret };
}
