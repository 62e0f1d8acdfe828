import { joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { badField } from './errors.js';

/** The query schema of a list: `cursor`, `limit` and its own filters. */
export const listQuery = (filters = {}) =>
  joi.object({
    ...filters,
    cursor: joi.string().max(600).description('The nextCursor of the page before'),
    limit: joi.number().integer().min(1).max(200).default(20),
  });

/** The answer of a list that is short by nature. */
export const wholeList = items => ({ items, nextCursor: null });

function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    return joi.attempt(
      values,
      joi.array().items(joi.number().strict(), joi.boolean().strict(), joi.string()).length(length),
    );
  } catch {
    throw badField('cursor', 'cursorInvalid');
  }
}

/**
 * One page of a select, by keyset. `by` lists selected, non-null columns that are unique together.
 * `present` maps each row to its item.
 */
export async function page(
  select,
  { cursor, limit },
  { by = ['createdAt', 'id'], order = 'desc', present = row => row } = {},
) {
  let query = by.reduce((sorted, column) => sorted.orderBy(column, order), select).limit(limit + 1);
  if (cursor) {
    const after = sql.join(readCursor(cursor, by.length));
    query = query.where(
      sql`(${sql.join(by.map(sql.ref))}) ${sql.raw(order === 'desc' ? '<' : '>')} (${after})`,
    );
  }
  const rows = await query.execute().catch(error => {
    // Class 22 is PostgreSQL's "data exception": a cursor value of the wrong type.
    throw cursor && error.code?.startsWith('22') ? badField('cursor', 'cursorInvalid') : error;
  });
  const last = rows.length > limit && by.map(column => rows[limit - 1][column.split('.').at(-1)]);
  return {
    items: rows.slice(0, limit).map(row => present(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(last)).toString('base64url') : null,
  };
}
