import { findBenefits, namesUnlisted } from '@rafiq/rules/benefits/lookup';
import { keywordsOf } from '@rafiq/rules/words/words';
import { anyOf } from '../core/db/sql.js';

export const MAX_SHOWN = 3;
const RECENT = 50;
const PREFIXES = { claim: 'C', preApproval: 'PA' };
/** Words that many providers' names share, and so name none of them. */
const COMMON = new Set(
  keywordsOf(
    'hospital clinic pharmacy centre center medical care health family مستشفى عيادة صيدلية مركز مجمع الطبي',
  ),
);

function namesProvider(asked, { providerName }) {
  return keywordsOf(providerName).some(
    word => word.length > 2 && !COMMON.has(word) && asked.includes(word),
  );
}

/**
 * The records of a `kind` that a question is about: the one with its number, else the recent ones
 * narrowed by what it says, else the newest and the open. `lead` says what was asked for in vain,
 * and `isGuess` that the records only may be the ones meant.
 */
export async function recordsAsked(talk, kind, { isOpen, isRefused, benefitsOf }) {
  const { db, family, people, question, say, local, coverOf } = talk;
  const of = members =>
    db
      .selectFrom(`${kind}s`)
      .selectAll()
      .where(
        anyOf(
          'memberId',
          members.map(({ id }) => id),
        ),
      );
  const name = people.map(person => local(person, 'fullName')).join(say('and'));
  const answer = (records, lead) => ({
    records: records.slice(0, MAX_SHOWN),
    lead: lead && { text: say(`${kind}.${lead}`, { name }) },
  });

  const [number] = question.corrected.match(/\b\d{6,}\b/) ?? [];
  if (number) {
    const records = await of(family)
      .where('reference', '=', `${PREFIXES[kind]}-${number}`)
      .execute();
    return answer(records, !records.length && 'unknown');
  }

  const recent = [];
  for (const person of people)
    recent.push(...(await of([person]).orderBy('createdAt', 'desc').limit(RECENT).execute()));
  if (!recent.length) return answer([], 'none');
  recent.sort((a, b) => b.createdAt - a.createdAt);

  const asked = keywordsOf(question.text);
  const { benefits } = await coverOf(people[0]);
  const named = findBenefits(benefits, question.corrected).map(({ id }) => id);
  const isForService = record => benefitsOf(record).some(id => named.includes(id));
  // "The hospital" or "my doctor" says who is involved, and not which service.
  const namesWho = ['doctor', 'place'].some(concept => question.concepts.has(concept));
  const namesService = !namesWho && (named.length || namesUnlisted(benefits, question.corrected));
  // A record with no benefit yet may be the one meant. One for another benefit is not.
  const possible = recent.filter(
    record =>
      !namesService ||
      isForService(record) ||
      namesProvider(asked, record) ||
      !benefitsOf(record).some(Boolean),
  );
  const asksRefusal = question.concepts.has('refused');
  const narrowed = [
    record => namesProvider(asked, record),
    isForService,
    record => asksRefusal && isRefused(record),
  ].reduce((records, test) => (records.some(test) ? records.filter(test) : records), possible);
  const isFound = narrowed.some(record => isForService(record) || namesProvider(asked, record));
  if (namesService && !isFound)
    return { ...answer(narrowed.filter(isOpen), 'noneForService'), isGuess: true };
  return answer(
    narrowed === possible ? possible.filter((record, at) => !at || isOpen(record)) : narrowed,
    asksRefusal && !recent.some(isRefused) && 'noneRefused',
  );
}
