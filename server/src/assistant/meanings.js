import { readFileSync } from 'node:fs';
import { chancesOf, featuresOf } from '@rafiq/rules/assistant/classifier';
import { holds } from '@rafiq/rules/assistant/understand';

export const MODEL_FILE = new URL('model.json', import.meta.url);
/** What the rules' own choice adds to its chance. */
const RULES_VOTE = 0.3;
const EMERGENCY_CHANCE = 0.4;
/** Under this chance that cover was asked about, only a plain question gets the table's figures. */
const COVER_CHANCE = 0.7;
/** A meaning that quotes figures is dropped when any of its rules holds, whoever chose it. */
const NOT_ASKED = {
  benefit: [
    'how !cover|terms|howMuch|benefits|plan|preApproval|refund',
    'network place !terms|howMuch',
  ],
  benefits: ['refused why'],
};

let model;
function readModel() {
  const { labels, weights } = JSON.parse(readFileSync(MODEL_FILE));
  return { labels, weights: new Map(Object.entries(weights)) };
}

/** Whether a service is covered is for the table to say, so the classifier has one label for both. */
export const labelOf = intent => (intent === 'notListed' ? 'benefit' : intent);

/**
 * Puts first the meaning that the classifier and the rules favour together. The classifier can
 * add an emergency (`soundsUrgent`), and never takes one away.
 */
export function weighed(question) {
  model ??= readModel();
  const { intents, concepts, corrected } = question;
  const chances = chancesOf(model, featuresOf(question));
  const chanceOf = label => chances[model.labels.indexOf(label)];
  const ruled = intents.find(intent => intent !== 'faq') ?? 'unsure';
  const [{ label }] = model.labels
    .map(label => ({ label, score: chanceOf(label) + (label === labelOf(ruled)) * RULES_VOTE }))
    .filter(({ label }) => label !== 'emergency')
    .sort((a, b) => b.score - a.score);
  const learnt = label === 'benefit' && !concepts.has('listed') ? 'notListed' : label;
  const isPlain =
    corrected.split(' ').length <= 2 || holds('cover|terms|benefits !unknown', concepts);
  return {
    ...question,
    intents: (label === labelOf(ruled) ? intents : [learnt, ...intents]).filter(
      intent => !NOT_ASKED[intent]?.some(rule => holds(rule, concepts)),
    ),
    soundsUrgent: chanceOf('emergency') > EMERGENCY_CHANCE,
    isVague: !isPlain && chanceOf('benefit') + chanceOf('benefits') < COVER_CHANCE,
  };
}
