import { sql } from 'kysely';

/** A value for a jsonb column. Unwrapped, pg would send an array as a PostgreSQL array. */
export const json = value => JSON.stringify(value);

/** `column = any(values)`: one statement however many values there are. */
export const anyOf = (column, values) => sql`${sql.ref(column)} = any(${values})`;

/** Makes other transactions that take the same key wait until this one ends. */
export const lock = (db, key) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);

/** A migration's `up` from a script of statements. */
export const script = text => db => sql.raw(`do $script$ begin ${text} end $script$`).execute(db);
