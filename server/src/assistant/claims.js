import { explainPayout } from '@rafiq/rules/claims/explanation';
import { isShort } from '@rafiq/rules/claims/payout';
import { detailsOf } from '../claims/detail.js';
import { recordsAsked } from './records.js';
import { joined, lines, sentences } from './wording.js';

/** Why a claim was refused or paid short, in the words of its explanation of benefits. */
function deductions({ translate, language, major }, claim) {
  if (!claim.breakdown) return [];
  return explainPayout(claim, translate[language], language)
    .filter(({ part }) => part !== 'payable')
    .map(({ part, label, amount, why, action }) =>
      sentences(
        `• ${label}: ${major(amount, claim.payoutCurrency)}.`,
        why,
        part !== 'copay' && action,
      ),
    );
}

function nextStep({ say, date, local }, claim, { step }) {
  const { dueDate, overdue, request } = claim;
  if (step === 'documents') {
    const wanted = request.documents.map(document => `• ${local(document, 'name')}`);
    return lines(say('claim.documents'), wanted, request.reason && local(request.reason, 'text'));
  }
  if (step !== 'review' && step !== 'appeal') return say(`claim.${step}`);
  return sentences(
    say(`claim.${step}`),
    say(overdue ? 'claim.overdue' : 'claim.due', { date: date(dueDate) }),
  );
}

function describe(talk, claim, quotesAmounts) {
  const { say, link, code, major, date, name, translate, language, question } = talk;
  const reference = code(claim.reference);
  const explains =
    claim.status === 'rejected' || ['refused', 'why'].some(name => question.concepts.has(name));
  return {
    text: lines(
      say('claim.summary', {
        reference,
        status: translate[language](`claimStatus.${claim.status}`),
      }),
      [
        name(claim.providerName),
        date(claim.serviceDate),
        quotesAmounts && major(claim.amount, claim.currency),
      ]
        .filter(Boolean)
        .join(' · '),
      talk.whose(claim.memberId),
      quotesAmounts &&
        claim.approvedAmount &&
        say(`claim.granted.${claim.type}`, {
          amount: major(claim.approvedAmount, claim.payoutCurrency),
        }),
      quotesAmounts && explains && deductions(talk, claim),
      claim.next.map(step => nextStep(talk, claim, step)),
      claim.appealBy && say('claim.appealBy', { date: date(claim.appealBy) }),
    ),
    links: [link('claim', `claims/${claim.id}`, { reference, memberId: claim.memberId })],
  };
}

export default async function claims(talk) {
  const { records, lead, isGuess } = await recordsAsked(talk, 'claim', {
    isOpen: claim => claim.isOpen,
    isRefused: claim => claim.breakdown && isShort(claim.breakdown),
    benefitsOf: claim => [claim.benefitId],
  });
  const details = records.length ? await detailsOf(talk, records) : [];
  // Amounts are quoted only when the question plainly asks about these claims.
  const { concepts, followsUp } = talk.question;
  const quotesAmounts =
    !isGuess &&
    (followsUp || ['claim', 'refund', 'receipt', 'refused'].some(name => concepts.has(name)));
  const memberId = talk.people[0].id;
  const all = talk.link('claims', 'claims', { memberId });
  return joined([
    lead,
    ...details.map(claim => describe(talk, claim, quotesAmounts)),
    { links: records.length ? [all] : [talk.link('newClaim', 'claims/new', { memberId }), all] },
  ]);
}
