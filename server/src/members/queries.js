import { foldIdentifier } from '@rafiq/rules/common/input';
import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { isReadOnly } from '@rafiq/rules/members/cover';
import { sql } from 'kysely';
import { anyOf } from '../core/db/sql.js';
import { badField } from '../core/errors.js';

const COLUMNS = [
  'id',
  'userId',
  'relation',
  'fullName',
  'fullNameAr',
  'dateOfBirth',
  'gender',
  'memberNo',
  'bloodType',
  'allergies',
  'heightCm',
  'consentAt',
];

export const selectMembers = db => db.selectFrom('members').select(COLUMNS);

/** Selects as `userId` the user whose family the member of a `table` row is in today. */
export const ownerOf = table =>
  sql`(select user_id from members where id = ${sql.ref(`${table}.memberId`)})`.as('userId');

export const presentMember = (member, today) => ({
  ...member,
  readOnly: isReadOnly(member, today),
});

/** The signed-in user's members, principal first. */
export async function familyOf({ db, actor, today }) {
  const members = await selectMembers(db).where('userId', '=', actor.id).execute();
  return actor.family.map(({ id }) =>
    presentMember(
      members.find(member => member.id === id),
      today,
    ),
  );
}

/** The member that staff name in a `memberId` field, by id or by membership number. */
export async function memberNamed(db, memberId) {
  const isId = ID_PATTERN.test(memberId.toLowerCase());
  const member = await selectMembers(db)
    .where(isId ? 'id' : 'memberKey', '=', isId ? memberId : foldIdentifier(memberId))
    .executeTakeFirst();
  if (!member) throw badField('memberId', 'memberUnknown', {}, 404);
  return member;
}

/** Every period of cover of these members, newest first. */
export const coversOf = (db, memberIds) =>
  db
    .selectFrom('covers')
    .selectAll()
    .where(anyOf('memberId', memberIds))
    .orderBy('startDate', 'desc')
    .execute();

export const userById = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

/** Matches the member whose membership number or national ID is this folded identifier. */
export const identifiedBy = (crypto, identifier) => eb =>
  eb.or({ memberKey: identifier, nationalIdHash: crypto.hash('national id', identifier) });
