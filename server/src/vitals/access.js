import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { authorize, ofMember } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { lockHealth } from './readings.js';

/**
 * Readings and alerts are not found by their id alone, so their routes take `ofMember()` and then
 * look for `:id` in the family with `find(db, memberIds, id)`. A write passes the access check for
 * the record's own member, and reads the record again once it is that member's turn.
 */
export async function ownRecord(ctx, find, { writing = false } = {}) {
  const { db, params } = ctx;
  const findAmong = async memberIds => {
    const record = ID_PATTERN.test(params.id) && (await find(db, memberIds, params.id));
    if (!record) throw notFound();
    return record;
  };
  const record = await findAmong(ctx.memberIds);
  const { memberId } = record;
  const { member } = await authorize({ ...ctx, params: { memberId } }, ofMember(), writing);
  if (!writing) return { record, member };
  lockHealth(ctx, memberId);
  return { record: await findAmong([memberId]), member };
}
