import { randomUUID } from 'node:crypto';
import { foldIdentifier } from '@rafiq/rules/common/input';
import { Problem } from '@rafiq/rules/common/problem';
import { field, joi } from '@rafiq/rules/common/schema';
import { RELATIONS } from '@rafiq/rules/members/cover';

export const row = joi.object({
  policyNo: field.text(64).required(),
  class: field.text(40).required(),
  networkTier: field.text(40).required(),
  startDate: field.date().required(),
  endDate: field.date().required(),
  status: field.oneOf(['active', 'suspended']),
  memberNo: field.text(64).required(),
  nationalId: field.identifier(),
  principalMemberNo: field.identifier(),
  relation: field.oneOf(RELATIONS).required(),
  fullName: field.text().required(),
  fullNameAr: field.text(),
  dateOfBirth: field.date().required(),
  gender: field.text(20).required(),
  phone: field.phone().when('relation', { is: 'self', then: joi.required() }),
});

export const comesFirst = ({ relation }) => relation === 'self';

const memberByKey = (db, key = '') =>
  db.selectFrom('members').select(['id', 'userId']).where('memberKey', '=', key).executeTakeFirst();

async function userFor({ db, now }, value, existing) {
  if (value.relation !== 'self') {
    const principal = await memberByKey(db, value.principalMemberNo);
    if (!principal) throw new Problem('principalUnknown');
    return principal.userId;
  }
  const id = existing?.userId ?? randomUUID();
  await db
    .insertInto('users')
    .values({ id, phone: value.phone, createdAt: now })
    .onConflict(found => found.column('id').doUpdateSet({ phone: value.phone }))
    .execute();
  return id;
}

/** Stores one row, and says whether its member is new. */
export async function apply(ctx, value) {
  const {
    policyNo,
    class: className,
    networkTier,
    startDate,
    endDate,
    status,
    nationalId,
    principalMemberNo,
    ...person
  } = value;
  const memberKey = foldIdentifier(person.memberNo);
  const existing = await memberByKey(ctx.db, memberKey);
  const member = {
    ...person,
    id: existing?.id ?? randomUUID(),
    memberKey,
    userId: await userFor(ctx, value, existing),
    nationalIdHash: nationalId && ctx.crypto.hash('national id', nationalId),
    nationalIdSealed: nationalId && ctx.crypto.seal(nationalId),
  };
  await ctx.db
    .insertInto('members')
    .values(member)
    .onConflict(found => found.column('id').doUpdateSet(member))
    .execute();
  const terms = { class: className, networkTier, endDate, suspended: status === 'suspended' };
  await ctx.db
    .insertInto('covers')
    .values({ id: randomUUID(), memberId: member.id, policyNo, startDate, ...terms })
    .onConflict(found => found.columns(['memberId', 'policyNo', 'startDate']).doUpdateSet(terms))
    .execute();
  return !existing;
}
