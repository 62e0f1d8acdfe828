import { foldIdentifier } from '@rafiq/rules/common/input';
import { ID_PATTERN } from '@rafiq/rules/common/schema';

/** The record and the member that a request was about, for its audit row. */
export const subjectOf = ({ record, member }, answer) => ({
  subjectId: record?.id ?? answer?.id,
  memberId: member?.id ?? record?.memberId ?? answer?.memberId,
});

async function idOfNamed(db, named) {
  if (!named || ID_PATTERN.test(named)) return named;
  const member = await db
    .selectFrom('members')
    .select('id')
    .where('memberKey', '=', foldIdentifier(named))
    .executeTakeFirst();
  return member?.id;
}

/** One subject for each member whose records a staff read showed, as in a queue. */
export async function subjectsRead(ctx, answer) {
  const subject = subjectOf(ctx, answer);
  subject.memberId ??= await idOfNamed(ctx.db, ctx.query?.memberId);
  const listed = (answer?.items ?? []).map(item => item.memberId ?? (item.memberNo && item.id));
  const others = [...new Set(listed)].filter(id => id && id !== subject.memberId);
  const subjects = others.map(memberId => ({ memberId }));
  return subject.memberId || !others.length ? [subject, ...subjects] : subjects;
}
