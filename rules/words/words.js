import { foldSearch } from '../common/input.js';

const GULF_LETTERS = { ظ: 'ض', چ: 'ج', گ: 'ق', ڤ: 'ف' };
const ARTICLE = /^[وف]?(?:[بكهع]?ال|لل)/;
const POSSESSIVE = '(?:ي|ها|هم|نا|كم|ك|ه)$';

/** Endings with what replaces them, most certain first. */
const ENDINGS = [
  [/s$/, ''],
  [/ies$|ied$/, 'y'],
  [/es$|ed$|ing$|ly$/, ''],
  [/ed$|ing$/, 'e'],
  [/(.)\1(?:ed|ing)$/, '$1'],
  [new RegExp(`ات$|ا?ت${POSSESSIVE}`), 'ه'],
  [new RegExp(POSSESSIVE), ''],
  [new RegExp(`ات$|ات${POSSESSIVE}|(?:ين|ون|وا|ني|ت|ا)$`), ''],
];

/** A text's words without case, diacritics, stretched letters or common Arabic respellings. */
export const wordsOf = text =>
  foldSearch(text)
    .replace(/['’ء]/g, '')
    .replace(/[ظچگڤ]/g, letter => GULF_LETTERS[letter])
    .replace(/(\p{L})\1{2,}/gu, '$1')
    .match(/\p{L}+|\p{N}+/gu) ?? [];

/** A word as written, then without Arabic particles and articles, then without its ending. */
export function formsOf(word) {
  const unjoined = word.replace(/^[وف]/, '');
  const bare = word.replace(ARTICLE, '');
  const stems = [word, unjoined, bare, word.replace(/^[وف]?[بل]/, '')];
  const shortened = ENDINGS.flatMap(([ending, rest]) =>
    stems.map(stem => stem.replace(ending, rest)),
  );
  const isWhole = form =>
    form.length > 2 || form === word || ([unjoined, bare].includes(form) && form.length === 2);
  return [...new Set([...stems, ...shortened])].filter(isWhole);
}

/** The one slip that turns `word` into `typed`: `swap`, `drop`, `add` or `change`. Else undefined. */
export function slipBetween(typed, word) {
  if (Math.abs(typed.length - word.length) > 1) return undefined;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const [a, b] = [typed.slice(at), word.slice(at)];
  if (a.slice(1) === b) return 'add';
  if (a === b.slice(1)) return 'drop';
  if (a.slice(1) === b.slice(1)) return 'change';
  return a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2) ? 'swap' : undefined;
}

export const SMALL_WORDS = new Set(
  wordsOf(`a about after all also am an and any are as at be been before being but by can could did do
    does doing for from get give go going got had has have he hello help her here him his how i if im
    in into is it its ive just know let like may me mean meaning means mine more much my need no not now of on one or
    other our out over please should since so some still tell than that the their them then there
    these they think this those though through to today told too under up us very want was we were
    what whats when where whether which while who why will with would yes you your
    أبغى أبغي أبي أبا أريد أقدر أنا أنت أو أي إذا إلى إن إيش التي الذي اللي بس بعد به بها ترى ذلك شنو
    شو شلون على عن عند عندي عندكم فقط في فيه فيها قبل كان كل كم كيف لا لدي لماذا له لها لو لي ليش ما
    ماذا متى مع ممكن من مني مو هذا هذه هل هو هي وش وين يا يعني يمكن سمحت معنى
    إيه بدي عايز عاوز تبعي تبعتي حقي حقتي مالي مالتي ازاي فين ليه امتى يبي ودي وشو منو مين معي معاي`),
);

/** The words of a text that say what it is about, without the Arabic article. */
export const keywordsOf = text =>
  wordsOf(text)
    .filter(word => !SMALL_WORDS.has(word))
    .map(word => (word.length > 4 ? word.replace(ARTICLE, '') : word));

/** The language that most of a text's words are in, or undefined if it has none. */
export function languageOfText(text) {
  const count = pattern => wordsOf(text).filter(word => pattern.test(word)).length;
  const [arabic, latin] = [count(/\p{Script=Arabic}/u), count(/[a-z]/)];
  if (!arabic && !latin) return undefined;
  return arabic >= latin ? 'ar' : 'en';
}
