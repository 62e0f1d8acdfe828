import { formsOf, slipBetween, SMALL_WORDS, wordsOf } from '../words/words.js';

/** Correcting is the slow part, so a long message is read as written from here on. */
const MAX_CORRECTED = 60;
const VERB_PREFIX = /^(?:ب?[يتن]|ا)/;
const withoutVowels = word => word.replace(/[aeiouy]/g, '*');

/** The shorter a word, the more real words lie one slip from it, so the fewer slips are forgiven. */
function isMistyped(typed, word, isCentral) {
  const slip = typed.length > 3 && slipBetween(typed, word);
  if (!slip) return false;
  if (isCentral || word.length > 7) return true;
  if (typed[0] !== word[0]) return false;
  if (slip === 'change')
    return word.length > 6 || (word.length > 5 && withoutVowels(typed) === withoutVowels(word));
  return slip === 'swap' || word.length > 5 || (word.length > 4 && slip === 'add');
}

function compile(vocabulary) {
  const entries = Object.entries(vocabulary).flatMap(([concept, list]) =>
    list
      .split(',')
      .map(text => ({ concept, words: wordsOf(text), isStem: text.trim().endsWith('*') })),
  );
  const singles = new Map();
  for (const { concept, words, isStem } of entries) {
    if (words.length === 1 && !isStem)
      singles.set(words[0], [...(singles.get(words[0]) ?? []), concept]);
  }
  return {
    singles,
    stems: entries.filter(({ words, isStem }) => isStem && words.length === 1),
    phrases: entries
      .filter(({ words }) => words.length > 1)
      .sort((a, b) => b.words.length - a.words.length),
    known: new Set([...entries.flatMap(({ words }) => words), ...SMALL_WORDS]),
  };
}

const hasStem = (forms, stem) =>
  forms.some(form => form.startsWith(stem) || form.replace(VERB_PREFIX, '').startsWith(stem));

/**
 * Gives a reader for a vocabulary of `concept: 'word, a phrase, stem*'`. The reader corrects typing
 * errors, and gives the corrected `words`, their `concepts` and those `unknown`. A phrase uses up its
 * words, so "cold sore" names neither "cold" nor "sore". `central` words are known however mistyped.
 */
export function createReader(vocabulary, central) {
  const { singles, stems, phrases, known } = compile(vocabulary);
  const spellings = [...new Set([...central, ...singles.keys(), ...known])];
  const stemsIn = forms => stems.filter(({ words }) => hasStem(forms, words[0]));

  function correct(word) {
    const forms = formsOf(word);
    if (/\d/.test(word) || forms.some(form => known.has(form)) || stemsIn(forms).length)
      return word;
    const startsLike = stem =>
      stem.length > 5 && [-1, 0, 1].some(by => isMistyped(word.slice(0, stem.length + by), stem));
    return (
      spellings.find(right =>
        forms.some(form => isMistyped(form, right, central.includes(right))),
      ) ??
      stems.map(({ words }) => words[0]).find(startsLike) ??
      word
    );
  }

  function conceptsOfWord(forms) {
    const form = forms.find(each => singles.has(each) || SMALL_WORDS.has(each));
    if (form && (singles.has(form) || form === forms[0])) return singles.get(form) ?? [];
    return stemsIn(forms).map(({ concept }) => concept);
  }

  return text => {
    const words = wordsOf(text).map((word, at) => (at < MAX_CORRECTED ? correct(word) : word));
    const forms = words.map(formsOf);
    const usedBy = words.map(() => 0);
    const concepts = new Set();
    const present = new Set(forms.flat());
    for (const { concept, words: phrase, isStem } of phrases) {
      if (!present.has(phrase[0])) continue;
      const fits = (word, at, isLast) =>
        usedBy[at] <= phrase.length &&
        (isStem && isLast ? hasStem(forms[at], word) : forms[at].includes(word));
      for (let start = 0; start + phrase.length <= words.length; start += 1) {
        if (!phrase.every((word, at) => fits(word, start + at, at === phrase.length - 1))) continue;
        usedBy.fill(phrase.length, start, start + phrase.length);
        concepts.add(concept);
      }
    }
    const free = forms.filter((_, at) => !usedBy[at]);
    for (const concept of free.flatMap(conceptsOfWord)) concepts.add(concept);
    const unknown = free.filter(
      each => !conceptsOfWord(each).length && !each.some(form => SMALL_WORDS.has(form)),
    );
    return { words, concepts, unknown: unknown.map(([word]) => word) };
  };
}
