import { joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { badField } from './errors.js';

export const PAGE_SIZE = 20;
const LARGEST_PAGE = 200;

/** The query schema of a list: `cursor`, `limit` and its own filters. */
export const listQuery = (filters = {}) =>
  joi.object({
    ...filters,
    cursor: joi.string().max(600).description('The nextCursor of the page before'),
    limit: joi
      .number()
      .integer()
      .min(1)
      .custom(limit => Math.min(limit, LARGEST_PAGE))
      .description(
        `At most ${LARGEST_PAGE} are given; ${PAGE_SIZE} if left out, or all of a short list`,
      ),
  });

const cursorOf = values => Buffer.from(JSON.stringify(values)).toString('base64url');

/** A list that is short by nature. It comes whole, unless the query asks for pages. */
export function wholeList(items, { cursor, limit = items.length } = {}) {
  const [start] = cursor ? readCursor(cursor, 1) : [0];
  if (!Number.isInteger(start) || start < 0) throw badField('cursor', 'cursorInvalid');
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? cursorOf([end]) : null,
  };
}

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
  { cursor, limit = PAGE_SIZE },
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
    nextCursor: last ? cursorOf(last) : null,
  };
}
