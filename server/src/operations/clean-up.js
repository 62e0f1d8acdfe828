import { DAY } from '@rafiq/rules/common/calendar';
import { sql } from 'kysely';
import { SESSION_IDLE_LIMIT } from '../auth/sessions.js';

const ROWS_AT_ONCE = 50_000;

/** Each table, the column that dates its rows, and how long they are of use. */
const KEPT = [
  ['sms_codes', 'created_at', DAY],
  ['sessions', 'rotated_at', SESSION_IDLE_LIMIT + DAY],
  ['idempotency', 'created_at', SESSION_IDLE_LIMIT],
];

export const clearOldRecords = {
  name: 'old records',
  async run({ db, now }) {
    for (const [table, column, age] of KEPT) {
      await sql`
        delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)} where ${sql.ref(column)} < ${new Date(now - age)}
          limit ${sql.lit(ROWS_AT_ONCE)} for update skip locked
        ))
      `.execute(db);
    }
  },
};
