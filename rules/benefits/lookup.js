import { foldSearch } from '../common/input.js';
import KINDS from './vocabulary.js';

const MAX_WORDS = 60;
const ARABIC_PREFIX = /^[وف]?(?:[بك]?ال|لل|[بل])?/;
const ARABIC_SUFFIX = /(?:ي|ها|هم|نا|ك|ه)$/;
const FILLER = new Set(
  foldSearch(
    `and for the with per my of is do in to care treatment service services medical health cover
    benefit benefits limit other general annual test tests علاج العلاج خدمات الخدمات حالات طبي الطبي
    طبية الطبية رعاية الرعاية في من على عن هل حد الحد تغطية التغطية`,
  ).split(' '),
);

const wordsOf = text => (foldSearch(text).match(/[\p{L}\p{N}]+/gu) ?? []).slice(0, MAX_WORDS);

/** A word as written, and without its English plural or its Arabic article and possessive. */
function formsOf(word) {
  const stems = [word, word.replace(/^و/, ''), word.replace(ARABIC_PREFIX, '')];
  const forms = stems.flatMap(stem => [
    stem,
    stem.replace(/s$/, ''),
    stem.replace(ARABIC_SUFFIX, ''),
    stem.replace(/ت(?:ي|ها|هم|نا|ك|ه)$/, 'ه'),
  ]);
  return new Set([word, ...forms.filter(form => form.length > 2)]);
}

/** Whether one letter was added, dropped, changed or swapped with its neighbour. */
function isOneSlip(typed, word) {
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const [a, b] = [typed.slice(at), word.slice(at)];
  const swapped = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return swapped || a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1);
}

const isWord = (forms, word) => forms.has(word);
// Shorter words lie too close to others: "filling" is one slip from "filing".
const isMistyped = (forms, word) => word.length >= 8 && [...forms].some(f => isOneSlip(f, word));

const PHRASES = Object.entries(KINDS)
  .flatMap(([kind, { words }]) => words.split(',').map(text => ({ kind, words: wordsOf(text) })))
  .sort((a, b) => b.words.length - a.words.length);

/** The kinds of care that a text names. A longer phrase uses up its words before a shorter one. */
function kindsIn(text, tests = [isWord]) {
  const free = wordsOf(text).map(formsOf);
  const kinds = new Set();
  for (const matches of tests) {
    for (const { kind, words } of PHRASES) {
      const at = free.findIndex((_, start) =>
        words.every((word, index) => free[start + index] && matches(free[start + index], word)),
      );
      if (at < 0) continue;
      free.fill(null, at, at + words.length);
      kinds.add(kind);
    }
  }
  return [...kinds];
}

function kindsAsked(text) {
  const kinds = kindsIn(text, [isWord, isMistyped]);
  const exclusive = kinds.filter(kind => KINDS[kind].exclusive);
  const exact = kinds.filter(kind => !KINDS[kind].general);
  return [exclusive, exact].find(found => found.length) ?? kinds;
}

// An insurer has few distinct benefit names, and every question is held against all of them.
const kindsByName = new Map();
function kindsNamed(name) {
  if (!kindsByName.has(name)) kindsByName.set(name, kindsIn(name));
  return kindsByName.get(name);
}

const namesOf = (benefit, field) => [benefit[field], benefit[`${field}Ar`]].filter(Boolean);
const ownWords = name => wordsOf(name).filter(word => !FILLER.has(word));

function ofKind(entries, kind) {
  const found = ['name', 'category']
    .map(field => entries.filter(entry => entry[field].includes(kind)))
    .find(list => list.length);
  return found ?? (KINDS[kind].within ? ofKind(entries, KINDS[kind].within) : []);
}

/**
 * The benefits that a word or a whole question names, best first. It gives none rather than a near
 * miss, because a member may act on the answer.
 */
export function findBenefits(benefits, text) {
  const asked = wordsOf(text).map(formsOf);
  const isAsked = word => asked.some(forms => [...formsOf(word)].some(form => forms.has(form)));
  const entries = benefits.map(benefit => {
    const names = namesOf(benefit, 'name').map(ownWords);
    const kinds = field => namesOf(benefit, field).flatMap(kindsNamed);
    const name = kinds('name');
    return {
      benefit,
      name,
      category: name.some(kind => KINDS[kind].exclusive) ? [] : kinds('category'),
      share: Math.max(...names.map(words => words.filter(isAsked).length / (words.length || 1))),
    };
  });
  const kinds = kindsAsked(text);
  const byKind = kinds.flatMap(kind => ofKind(entries, kind));
  // A benefit that the vocabulary does not know is still found by its own name.
  const byName = entries.filter(
    ({ name, share }) => !name.length && (kinds.length ? share === 1 : share >= 0.5),
  );
  return [...new Set([...byName, ...byKind])]
    .sort((a, b) => b.share - a.share)
    .map(({ benefit }) => benefit);
}
