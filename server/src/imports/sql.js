import { sql } from 'kysely';
import { snakeCase } from '../core/db/names.js';

/** Runs statements that take no parameters, in order. */
export async function runAll({ db }, ...statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** A text array of the named fields in which a given value differs from the stored one. */
export function changedFields(given, stored, fields) {
  const cases = fields.map(field => {
    const [name, column = snakeCase(name)] = [field].flat();
    const [next, last] = [`${given}.${column}`, `${stored}.${column}`];
    return `case when ${next} is not null and ${next} is distinct from ${last} then '${name}' end`;
  });
  return `array_remove(array[${cases.join(', ')}], null)`;
}

/**
 * The fault of rows that share `key` and disagree. A blank cell disagrees with nothing. Each field is
 * a column's name, or `[name, staged column]`.
 */
export function disagreements(key, fields) {
  const values = fields.map(field => {
    const [name, column = snakeCase(name)] = [field].flat();
    return `('${name}', ${column}::text)`;
  });
  return sql.raw(`
    select line, heading as "column", 'importDisagrees' as code, first_line::text as other from (
      select line, heading, value,
        first_value(line) over same as first_line, first_value(value) over same as first_value
      from (select *, count(*) over (partition by ${key}) as copies from incoming) repeated,
        lateral (values ${values.join(', ')}) as cells (heading, value)
      where copies > 1 and value is not null
      window same as (partition by ${key}, heading order by line)
    ) compared where value <> first_value`);
}

/** The fault of the rows that `from` selects as `i`. `other` fills `{{other}}` in its text. */
export const fault = (column, code, from, other = 'null') =>
  sql`select i.line, ${sql.lit(column)} as "column", ${sql.lit(code)} as code,
    (${sql.raw(other)})::text as other ${from}`;
