import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { isReadOnly } from '@rafiq/rules/members/cover';
import { snakeCase } from './db/names.js';
import { query } from './db/sql.js';
import { notFound, Refusal } from './errors.js';

export const ROLES = ['claims', 'support', 'care', 'admin'];

// Every route and socket event names one of these as its `access`.

export const anyone = { kind: 'anyone' };

/** The signed-in user's own things, such as their bank account. */
export const signedIn = { kind: 'user' };

/**
 * A family member named by `memberId` in the path, query or body. Sets `ctx.member`, the principal
 * if none is named, and `ctx.memberIds`, the whole family if none is named.
 */
export const ofMember = ({ consentFree = false } = {}) => ({ kind: 'member', consentFree });

/** The row of `table` named by `:id`, owned through its `memberId` or `userId`. Sets `ctx.record`. */
export const ofRecord = (table, { consentFree = false } = {}) => ({
  kind: 'record',
  table,
  consentFree,
});

/**
 * Staff with any of `roles`. With `table`, sets `ctx.record` from `:id`, an id or a reference.
 * `withUser` adds the `userId` of the family that the record's member is in.
 */
export const staff = (roles, record) => ({ kind: 'staff', roles, ...record });

const USER = ', (select user_id from members where id = r.member_id)';

async function loadRecord({ db, params }, { table, byReference, withUser }, writing) {
  const isId = ID_PATTERN.test(params.id);
  if (!isId && !byReference) throw notFound();
  const { rows } = await query(
    db,
    `select *${withUser ? USER : ''} from ${snakeCase(table)} r
    where ${isId ? 'id' : 'reference'} = $1 ${writing ? 'for no key update' : ''}`,
    [isId ? params.id : params.id.toUpperCase()],
  );
  if (!rows.length) throw notFound();
  return rows[0];
}

/** Whether a row belongs to the signed-in user's family. */
export const owns = ({ actor }, row) =>
  row.memberId ? actor.family.some(member => member.id === row.memberId) : row.userId === actor.id;

function familyMember(ctx, memberId, changing) {
  const member = ctx.actor.family.find(({ id }) => id === memberId);
  if (!member) throw notFound();
  if (changing && isReadOnly(member, ctx.today)) throw new Refusal(403, 'consentRequired');
  return member;
}

export function checkRole(access, actor) {
  if (access.kind === 'staff' && !access.roles.some(role => actor.roles.includes(role))) {
    throw new Refusal(403, 'roleRequired', { roles: access.roles.join(', ') });
  }
}

/**
 * The one access check. Someone else's record answers like one that does not exist. A write locks
 * its record. Gives what it found, to be added to the context.
 */
export async function authorize(ctx, access, writing) {
  const changing = writing && !access.consentFree;
  if (access.kind === 'member') {
    const { family } = ctx.actor;
    const named = ctx.params?.memberId ?? ctx.query?.memberId ?? ctx.body?.memberId;
    const member = familyMember(ctx, named ?? family[0].id, changing);
    return { member, memberIds: named ? [named] : family.map(({ id }) => id) };
  }
  if (!access.table) return {};
  const record = await loadRecord(ctx, access, writing);
  if (access.kind === 'staff') return { record };
  if (!owns(ctx, record)) throw notFound();
  return { record, member: record.memberId && familyMember(ctx, record.memberId, changing) };
}
