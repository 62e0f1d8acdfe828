import { findBenefits, namesUnlisted } from '@rafiq/rules/benefits/lookup';
import { coverStatus, currentCover } from '@rafiq/rules/members/cover';
import { benefitsOf } from '../benefits/queries.js';
import { coversOf } from '../members/queries.js';
import { joined, lines, sentences } from './wording.js';

const MAX_LISTED = 12;

/** Gives a function from a member to their current `{ cover, benefits }`, read once each. */
export function coverReader({ db, today }) {
  const known = new Map();
  async function read(memberId) {
    const cover = currentCover(await coversOf(db, [memberId]), today);
    return { cover, benefits: await benefitsOf(db, cover) };
  }
  return ({ id }) => known.get(id) ?? known.set(id, read(id)).get(id);
}

function termsOf({ local, money }, benefit) {
  return {
    benefit: local(benefit, 'name'),
    limit: money(benefit.limitAmount, benefit.currency),
    remaining: money(benefit.remaining, benefit.currency),
    copay: benefit.copayPct,
  };
}

const describeBenefit = (talk, benefit) =>
  sentences(
    talk.say('cover.terms', termsOf(talk, benefit)),
    !benefit.remaining && talk.say('cover.usedUp'),
    talk.say(benefit.needsPreApproval ? 'cover.needsApproval' : 'cover.noApproval'),
  );

/** An answer for each person asked about. Cover that is not in force is said before any figure. */
const forEachPerson = answerFor => async talk => {
  const { say, link, local, date, code, today } = talk;
  const answers = [];
  for (const person of talk.people) {
    const { cover, benefits } = await talk.coverOf(person);
    const status = coverStatus(cover, today);
    const about = {
      name: local(person, 'fullName'),
      policyNo: code(cover.policyNo),
      class: cover.class,
      tier: cover.networkTier,
      start: date(cover.startDate),
      end: date(cover.endDate),
    };
    const open = (key, path = key) =>
      link(talk.people.length > 1 ? 'ofPerson' : key, path, {
        memberId: person.id,
        label: say(`links.${key}`),
        name: about.name,
      });
    if (status !== 'active')
      answers.push({ text: say(`cover.${status}`, about), links: [talk.callMe('cover')] });
    answers.push(answerFor(talk, { about, benefits, open, isActive: status === 'active' }));
  }
  return joined(answers);
};

const notListed = ({ say, callMe }, { about, open }) => ({
  text: say('cover.notListed', about),
  links: [open('benefits'), callMe('cover')],
});

function benefit(talk, person) {
  const found = findBenefits(person.benefits, talk.question.corrected).slice(0, MAX_LISTED);
  if (!found.length) return notListed(talk, person);
  const links = [person.open('benefits'), talk.callMe('cover')];
  if (talk.question.isVague) {
    const names = listOf(talk, found, each => talk.local(each, 'name'));
    return { text: lines(talk.say('cover.ifCover', person.about), names), links };
  }
  return {
    text: lines(
      talk.say('cover.fromTable', person.about),
      found.map(each => describeBenefit(talk, each)),
      talk.say(
        namesUnlisted(person.benefits, talk.question.corrected)
          ? 'cover.restNotListed'
          : 'cover.toBeSure',
      ),
    ),
    links,
  };
}

function listOf(talk, benefits, describe) {
  const rest = benefits.length - MAX_LISTED;
  return [
    ...benefits.slice(0, MAX_LISTED).map(each => `• ${describe(each)}`),
    rest > 0 && talk.say('cover.more'),
  ];
}

const plan = ({ say }, { about, open, isActive }) => ({
  text: sentences(say('cover.plan', about), isActive && say('cover.active')),
  links: [open('policies'), open('benefits'), open('cards')],
});

function benefits(talk, person) {
  if (talk.question.isVague) return plan(talk, person);
  if (!person.benefits.length) return notListed(talk, person);
  return {
    text: lines(
      talk.say('cover.plan', person.about),
      listOf(talk, person.benefits, each => talk.say('cover.brief', termsOf(talk, each))),
    ),
    links: [person.open('benefits'), person.open('policies')],
  };
}

function needsApproval(talk, person) {
  if (!person.benefits.length) return notListed(talk, person);
  const flagged = person.benefits.filter(each => each.needsPreApproval);
  return {
    text: lines(
      talk.say(flagged.length ? 'cover.flagged' : 'cover.noneFlagged', person.about),
      listOf(talk, flagged, each => talk.local(each, 'name')),
      talk.say('cover.whoAsks'),
    ),
    links: [
      person.open('check', 'pre-approvals/check'),
      person.open('preApprovals', 'pre-approvals'),
    ],
  };
}

export default Object.fromEntries(
  Object.entries({ benefit, notListed, benefits, plan, needsApproval }).map(
    ([intent, answerFor]) => [intent, forEachPerson(answerFor)],
  ),
);
