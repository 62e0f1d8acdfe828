import { keywordsOf } from '@rafiq/rules/words/words';
import { anyOf } from '../core/db/sql.js';

export const MAX_SHOWN = 3;
const RECENT = 50;
const PREFIXES = { claims: 'C', preApprovals: 'PA' };
/** Words that many providers' names share, and so name none of them. */
const COMMON = new Set(
  keywordsOf(
    'hospital clinic pharmacy centre center medical care health مستشفى عيادة صيدلية مركز مجمع الطبي',
  ),
);

function namesProvider({ text }, { providerName }) {
  const asked = keywordsOf(text);
  return keywordsOf(providerName).some(
    word => word.length > 2 && !COMMON.has(word) && asked.includes(word),
  );
}

/**
 * The claims or pre-approvals that a question is about: the one with its number, else the recent
 * ones narrowed by what it says, else the newest and the open. `lead` names a text to say first.
 */
export async function recordsAsked(
  { db, actor, people, question },
  table,
  { isOpen, isRefused, isNamed },
) {
  const of = members =>
    db
      .selectFrom(table)
      .selectAll()
      .where(
        anyOf(
          'memberId',
          members.map(({ id }) => id),
        ),
      );
  const [number] = question.corrected.match(/\b\d{6,}\b/) ?? [];
  if (number) {
    const records = await of(actor.family)
      .where('reference', '=', `${PREFIXES[table]}-${number}`)
      .execute();
    return { records, lead: !records.length && 'unknown' };
  }

  const recent = [];
  for (const person of people)
    recent.push(...(await of([person]).orderBy('createdAt', 'desc').limit(RECENT).execute()));
  if (!recent.length) return { records: [], lead: 'none' };
  recent.sort((a, b) => b.createdAt - a.createdAt);

  const asksRefusal = question.concepts.has('refused');
  const narrowed = [asksRefusal && isRefused, record => namesProvider(question, record), isNamed]
    .filter(Boolean)
    .reduce((records, test) => (records.some(test) ? records.filter(test) : records), recent);
  const records =
    narrowed === recent ? recent.filter((record, at) => !at || isOpen(record)) : narrowed;
  return {
    records: records.slice(0, MAX_SHOWN),
    lead: asksRefusal && !recent.some(isRefused) && 'noneRefused',
  };
}
