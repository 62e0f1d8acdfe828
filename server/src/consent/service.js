import { ageOn } from '@rafiq/rules/common/calendar';
import { localized } from '@rafiq/rules/common/translations';
import { ADULT_AGE } from '@rafiq/rules/members/cover';
import { issueCode, redeemCode } from '../auth/codes.js';
import { badField, conflict } from '../core/errors.js';
import { sendSms } from '../sms/service.js';

/** Where a member stands: `notNeeded`, `given` or `missing`, and the phone that is theirs alone. */
export async function standingOf({ db, today }, { id, userId }) {
  const family = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'members.phone', 'users.phone as signInPhone', 'users.language'])
    .select(['userId', 'relation', 'fullName', 'fullNameAr', 'dateOfBirth', 'consentAt'])
    .where('userId', '=', userId)
    .execute();
  const isAdult = ({ dateOfBirth }) => ageOn(dateOfBirth, today) >= ADULT_AGE;
  const member = family.find(other => other.id === id);
  const shared =
    member.phone === member.signInPhone ||
    family.some(other => other !== member && other.phone === member.phone && isAdult(other));
  const needed = member.relation !== 'self' && isAdult(member);
  return {
    member,
    principal: family.find(({ relation }) => relation === 'self'),
    status: needed ? (member.consentAt ? 'given' : 'missing') : 'notNeeded',
    ownPhone: shared ? null : member.phone,
  };
}

export const presentStanding = ({ member, status, ownPhone }) => ({
  memberId: member.id,
  status,
  consentAt: member.consentAt,
  phoneEnding: ownPhone?.slice(-3) ?? null,
});

/** A code is good only for the principal and the phone that it was sent for. */
function codeSubject({ member, status, ownPhone }) {
  if (status !== 'missing') throw conflict('consentNotNeeded');
  if (!ownPhone) throw conflict('noOwnPhone');
  return `consent ${member.id} ${member.userId} ${ownPhone}`;
}

async function setConsent(ctx, standing, status, data) {
  const { id, userId } = standing.member;
  const consentAt = status === 'given' ? ctx.now : null;
  await ctx.db.updateTable('members').set({ consentAt }).where('id', '=', id).execute();
  ctx.audit(`consent.${status}`, { subjectId: id, memberId: id, data });
  ctx.emit(userId, 'member.updated', { id });
  return presentStanding(await standingOf(ctx, standing.member));
}

export async function sendConsentCode(ctx) {
  const standing = await standingOf(ctx, ctx.member);
  const { language } = ctx;
  const code = await issueCode(ctx, codeSubject(standing));
  await sendSms(ctx, {
    phone: standing.ownPhone,
    language,
    kind: 'consentCode',
    params: { code, name: localized(standing.principal, 'fullName', language) },
  });
  return presentStanding(standing);
}

export async function consentByCode(ctx) {
  const standing = await standingOf(ctx, ctx.member);
  if (standing.status === 'given') return presentStanding(standing);
  const right = await redeemCode(ctx, codeSubject(standing), ctx.body.code);
  return right ? setConsent(ctx, standing, 'given', { by: 'code' }) : badField('code', 'codeWrong');
}

/** A consent signed before the 18th birthday is refused, since it would outlive childhood unseen. */
export async function recordConsent(ctx, member, { status, document }) {
  const standing = await standingOf(ctx, member);
  if (standing.status === 'notNeeded') throw conflict('consentNotNeeded');
  if ((standing.status === 'given') === (status === 'given')) return presentStanding(standing);
  ctx.notify({
    userId: member.userId,
    memberId: member.id,
    topic: 'account',
    kind: `consent.${status}`,
    link: `rafiq://dependents/${member.id}`,
  });
  return setConsent(ctx, standing, status, { by: 'staff', document });
}
