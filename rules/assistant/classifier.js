import { formsOf } from '../words/words.js';

const GRAM = 4;
const ASKS =
  'cover terms howMuch status refused required when why how where what mine unable file'.split(' ');

/** What the classifier sees of a question that `understand` has read. */
export function featuresOf({ corrected, concepts, intents }) {
  const words = corrected.split(' ').slice(0, 60);
  const stems = words.map(word => formsOf(word.replace(/\d+/, '0')).at(-1) ?? word);
  const grams = words.flatMap(word =>
    [...`_${word}`].map((_, at) => `_${word}_`.slice(at, at + GRAM)).slice(0, 2 - GRAM),
  );
  const named = [...concepts];
  const asks = named.filter(concept => ASKS.includes(concept));
  return [
    ...new Set([
      `first:${intents[0]}`,
      ...intents.map(intent => `rule:${intent}`),
      ...named.map(concept => `is:${concept}`),
      ...asks.flatMap(ask => named.filter(other => other !== ask).map(other => `${ask}+${other}`)),
      ...stems,
      ...stems.slice(1).map((stem, at) => `${stems[at]} ${stem}`),
      ...grams.map(gram => `~${gram}`),
    ]),
  ];
}

/**
 * Logistic regression: the chance of each of a model's `labels`. `weights` maps a feature to what
 * it adds to each label's score, by the label's index.
 */
export function chancesOf({ labels, weights }, features) {
  const scores = labels.map(() => 0);
  for (const feature of features) {
    const row = weights.get(feature);
    for (const at in row) scores[at] += row[at];
  }
  const top = Math.max(...scores);
  const odds = scores.map(score => Math.exp(score - top));
  const total = odds.reduce((sum, each) => sum + each);
  return odds.map(each => each / total);
}
