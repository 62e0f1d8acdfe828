import { sql } from 'kysely';
import { identifier } from './names.js';

/** Runs fixed SQL with `$1`, `$2`… It is for the busiest paths, where building a query shows. */
export const query = (db, text, parameters) => db.executeQuery({ sql: text, parameters });

/** The statement that stores a row's defined `fields`, for those same paths. */
export function updating(table, id, fields) {
  const names = Object.keys(fields).filter(name => fields[name] !== undefined);
  const columns = names.map((name, index) => `${identifier(name)} = $${index + 2}`);
  return {
    sql: `update ${identifier(table)} set ${columns} where id = $1`,
    parameters: [id, ...names.map(name => fields[name])],
  };
}

/** A value for a jsonb column. Unwrapped, pg would send an array as a PostgreSQL array. */
export const json = value => JSON.stringify(value);

/** `column = any(values)`: one statement however many values there are. */
export const anyOf = (column, values) => sql`${sql.ref(column)} = any(${values})`;

const FLOAT8 = 701;

/** A `float8[]` in PostgreSQL's binary form, which spares both sides turning numbers into text. */
export function floats(values) {
  const header = [1, 0, FLOAT8, values.length, 1];
  const bytes = new DataView(new ArrayBuffer(20 + 12 * values.length));
  header.forEach((word, index) => bytes.setInt32(4 * index, word));
  values.forEach((value, index) => {
    bytes.setInt32(20 + 12 * index, 8);
    bytes.setFloat64(24 + 12 * index, value);
  });
  return sql`${bytes}::float8[]`;
}

/** The statement that makes other transactions which take the same key wait until this one ends. */
export const locking = key => ({
  sql: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
  parameters: [key],
});

export const lock = (db, key) => db.executeQuery(locking(key));

/** A migration's `up` from a script of statements. */
export const script = text => db => sql.raw(`do $script$ begin ${text} end $script$`).execute(db);
