import { peopleIn } from '@rafiq/rules/assistant/people';
import { understand } from '@rafiq/rules/assistant/understand';
import { findBenefits } from '@rafiq/rules/benefits/lookup';
import { languageOfText } from '@rafiq/rules/words/words';
import { familyOf } from '../members/queries.js';
import callbacks from './callbacks.js';
import claims from './claims.js';
import coverAnswers, { coverReader } from './cover.js';
import faqAnswers from './faq.js';
import { weighed } from './meanings.js';
import preApprovals from './pre-approvals.js';
import screenAnswers from './screens.js';
import { joined, wordingIn } from './wording.js';

/** Each takes the talk and gives `{ text, links }`, or nothing to let the next meaning be tried. */
const ANSWERS = {
  ...screenAnswers,
  ...faqAnswers,
  ...coverAnswers,
  claims,
  preApprovals,
  callbacks,
};
/** These depend on whom the question is about. */
const PERSONAL = new Set([...Object.keys(coverAnswers), 'claims', 'preApprovals']);
/** Beside an emergency, only a question about money is still answered. */
const ABOUT_MONEY = new Set(['benefit', 'notListed', 'claims', 'newClaim', 'preApprovals']);

/** "And my daughter?" or "how much is left of it?" repeats the earlier question's subject. */
function questionOf(text, subject, benefits) {
  const namesBenefit = words => findBenefits(benefits, words).length > 0;
  const question = understand(text, namesBenefit);
  if (!question.followsUp || !subject) return weighed(question);
  const { corrected, intent, memberIds } = subject;
  return { ...question, corrected, intents: [intent], memberIds };
}

async function firstAnswer(talk, intents) {
  for (const intent of intents) {
    if (PERSONAL.has(intent) && !talk.people.length) return { intent, ...ANSWERS.stranger(talk) };
    const answer = await ANSWERS[intent](talk);
    if (answer) return { intent, ...answer };
  }
  return undefined;
}

/** "My claim and my pre-approval" asks about both. */
function secondAnswer(talk, intent) {
  const asksBoth = ['claim', 'preApproval', 'again'].every(name =>
    talk.question.concepts.has(name),
  );
  const other = { claims: preApprovals, preApprovals: claims }[intent];
  return asksBoth && other?.(talk);
}

async function answer(ctx, thread, text) {
  const language = languageOfText(text) ?? ctx.language;
  const family = await familyOf(ctx);
  const member = family.find(({ id }) => id === thread.memberId);
  const coverOf = coverReader(ctx);
  const question = questionOf(text, thread.subject, (await coverOf(member)).benefits);
  const people =
    peopleIn(question, family) ??
    family.filter(({ id }) => (question.memberIds ?? [member.id]).includes(id));
  const talk = {
    ...ctx,
    ...wordingIn(language, ctx, member, family),
    language,
    question,
    member,
    family,
    people,
    coverOf,
  };

  const { isEmergency, soundsUrgent, intents, concepts, corrected } = question;
  const asksMore = ['cover', 'terms', 'howMuch', 'claim', 'refund', 'preApproval'].some(name =>
    concepts.has(name),
  );
  const found = await firstAnswer(
    talk,
    isEmergency
      ? intents.filter(intent => asksMore && ABOUT_MONEY.has(intent))
      : ['faqTitle', ...intents, 'unsure'],
  );
  const { text: body, links } = joined([
    (isEmergency || soundsUrgent) && ANSWERS.emergency(talk),
    found,
    await secondAnswer(talk, found?.intent),
    { text: talk.say('noDiagnosis') },
  ]);
  const intent = found?.intent ?? 'emergency';
  const memberIds = people.map(({ id }) => id);
  const subject = PERSONAL.has(intent) ? { intent, corrected, memberIds } : undefined;
  return { body, links, intent, language, subject };
}

/** The companion's reply to a message in its thread. The database refuses any write while it works. */
export const replyTo = (ctx, thread, text) =>
  ctx.db
    .transaction()
    .setAccessMode('read only')
    .execute(db => answer({ ...ctx, db }, thread, text));
