import KINDS from '../benefits/vocabulary.js';
import { keywordsOf, wordsOf } from '../words/words.js';
import appWords from './app-words.js';
import healthWords from './health-words.js';
import insuranceWords from './insurance-words.js';
import { EMERGENCIES, INTENTS } from './intents.js';
import { createReader } from './reader.js';
import { quotesUrgentReading } from './readings.js';

const services = Object.values(KINDS)
  .map(({ words }) => words)
  .join();
const CENTRAL = wordsOf('claim status policy مطالبة تأمين');
/** Built on first use, so that it adds nothing to the start of the app or the server. */
let read;

/** Concepts that ask something about a subject without being one. */
const FRAME = new Set(
  'again terms howMuch cover why when required preApproval unable wife son daughter children mother father mine'.split(
    ' ',
  ),
);
const DISEASE = /...(itis|osis|a?emia|algia|pathy|oma|rrh?o?ea)$/;
const MAX_FOLLOW_UP_WORDS = 7;

/** `a|b c !d` holds when a or b is there, and c is, and d is not. */
export const holds = (rule, concepts) =>
  rule.split(' ').every(
    term =>
      term
        .replace('!', '')
        .split('|')
        .some(name => concepts.has(name)) !== term.startsWith('!'),
  );

/**
 * Reads a question. `intents` are its possible meanings, likeliest first. `namesBenefit` says whether
 * a text names a line of the member's table, which may use words that no vocabulary has.
 */
export function understand(text, namesBenefit = () => false) {
  read ??= createReader(
    { ...insuranceWords, ...healthWords, ...appWords, service: services },
    CENTRAL,
  );
  const { words, concepts, unknown } = read(text);
  const keywords = keywordsOf(text);
  const corrected = words.join(' ');
  const followsUp =
    concepts.has('again') &&
    words.length <= MAX_FOLLOW_UP_WORDS &&
    !unknown.length &&
    [...concepts].every(concept => FRAME.has(concept));
  if (namesBenefit(corrected)) concepts.add('listed').add('service');
  if (words.some(word => word.startsWith('وال'))) concepts.add('again');
  if (unknown.length) concepts.add('unknown');
  if (
    unknown.length > Math.max(1, keywords.length / 2) &&
    !concepts.has('mine') &&
    !concepts.has('plan')
  )
    concepts.add('elsewhere');
  if (unknown.some(word => DISEASE.test(word))) concepts.add('symptom');
  if (/\d/.test(corrected)) concepts.add('figure');
  if (keywords.length <= 3) concepts.add('brief');
  return {
    text,
    corrected,
    concepts,
    followsUp,
    isEmergency: quotesUrgentReading(text) || EMERGENCIES.some(rule => holds(rule, concepts)),
    intents: [
      ...new Set(INTENTS.filter(([, rule]) => holds(rule, concepts)).map(([intent]) => intent)),
    ],
  };
}
