import { formsOf, keywordsOf, slipBetween, wordsOf } from '../words/words.js';
import KINDS from './vocabulary.js';

const MAX_WORDS = 60;
const LIST_ITEM_WORDS = 3;
const AND = /(?<!room) (?:and|or|و|او) | (?=و(?:ال|لل)(?!اعاشه))/;
const FILLER = new Set(
  keywordsOf(`per care treatment service services medical health cover benefit benefits limit general
    annual test tests علاج خدمات حالات طبي طبية رعاية حد تغطية`),
);

const formsIn = text => wordsOf(text).slice(0, MAX_WORDS).map(formsOf);

const isWord = (forms, word) => forms.includes(word);
// Shorter words lie too close to others: "filling" is one slip from "filing".
// Nor is a word without its last letter a slip: "contact" is not "contacts".
const isMistyped = (forms, word) =>
  word.length >= 8 && forms.some(form => !word.startsWith(form) && slipBetween(form, word));

const PHRASES = Object.entries(KINDS)
  .flatMap(([kind, { words }]) => words.split(',').map(text => ({ kind, words: wordsOf(text) })))
  .sort((a, b) => b.words.length - a.words.length);

/** The kinds of care that a text names. A longer phrase uses up its words before a shorter one. */
function kindsIn(text, tests = [isWord]) {
  const free = formsIn(text);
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

function kindsOfClause(clause, at, clauses) {
  const named = kindsIn(clause, [isWord, isMistyped]);
  const kinds = named.filter(kind => !named.some(other => KINDS[other].absorbs?.includes(kind)));
  const exact = kinds.filter(kind => !KINDS[kind].general);
  // In a list, a general kind is a subject of its own: "a doctor's visit and medicines".
  const isListItem = clauses.length > 1 && keywordsOf(clause).length <= LIST_ITEM_WORDS;
  return { exact: exact.length || !isListItem ? exact : kinds, kinds };
}

function kindsAsked(text) {
  const clauses = wordsOf(text).slice(0, MAX_WORDS).join(' ').split(AND).map(kindsOfClause);
  const [exact, all] = ['exact', 'kinds'].map(key => clauses.flatMap(clause => clause[key]));
  return [exact.filter(kind => KINDS[kind].exclusive), exact].find(found => found.length) ?? all;
}

// An insurer has few distinct benefit names, and every question is held against all of them.
const kindsByName = new Map();
function kindsNamed(name) {
  if (!kindsByName.has(name)) kindsByName.set(name, kindsIn(name));
  return kindsByName.get(name);
}

const namesOf = (benefit, field) => [benefit[field], benefit[`${field}Ar`]].filter(Boolean);
const ownWords = name => keywordsOf(name).filter(word => !FILLER.has(word));

function ofKind(entries, kind) {
  const found = ['name', 'category']
    .map(field => entries.filter(entry => entry[field].includes(kind)))
    .find(list => list.length);
  const { within } = KINDS[kind];
  if (found || !within) return found ?? [];
  // "Diagnostic laboratory tests" is no home for an X-ray.
  const isSibling = other => KINDS[other].within === within && !KINDS[other].general;
  return ofKind(entries, within).filter(({ name }) => KINDS[kind].general || !name.some(isSibling));
}

function entriesOf(benefits, text) {
  const asked = formsIn(text);
  const isAsked = word => asked.some(forms => formsOf(word).some(form => forms.includes(form)));
  return benefits.map(benefit => {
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
}

/** Whether a text names some care that the table lacks, whatever else it names. */
export function namesUnlisted(benefits, text) {
  const entries = entriesOf(benefits, text);
  return kindsAsked(text).some(kind => !KINDS[kind].general && !ofKind(entries, kind).length);
}

/**
 * The benefits that a word or a whole question names, best first. It gives none rather than a near
 * miss, because a member may act on the answer.
 */
export function findBenefits(benefits, text) {
  const entries = entriesOf(benefits, text);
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
