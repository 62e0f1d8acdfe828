import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

const ARABIC_SCRIPT = /\p{Script=Arabic}/u;
const INVISIBLE = /[\p{Bidi_Control}\u200b\ufeff]/u;
const DATE_OR_PHONE = /(?<![\w-])(\d{4}-\d\d-\d\d|\+\d+([ -]\d+)*)/g;

/**
 * In an Arabic document any Arabic word decides. In an English one, a text must begin in Arabic and
 * be mostly Arabic.
 */
export function readsRightToLeft(text, documentIsRtl) {
  const arabic = (text.match(/\p{L}/gu) ?? []).map(letter => ARABIC_SCRIPT.test(letter));
  if (documentIsRtl) return arabic.includes(true);
  return arabic[0] === true && arabic.filter(Boolean).length > arabic.length / 2;
}

/** Holds the digit groups of dates and phone numbers on one line and in their written order. */
export const holdNumbers = text =>
  text.replace(DATE_OR_PHONE, number => `\u2066${number.replaceAll(' ', '\u00a0')}\u2069`);

/**
 * One line as the pieces to draw from left to right: words, parts of words and single spaces. The
 * font engine shapes and reverses any piece in Arabic script, Arabic digits included, so those are
 * handed over back to front.
 */
export function visualPieces(line, rtl) {
  const embedding = bidi.getEmbeddingLevels(line, rtl ? 'rtl' : 'ltr');
  const spans = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    if (INVISIBLE.test(line[index])) continue;
    const level = embedding.levels[index];
    const last = spans.at(-1);
    const char = (level % 2 && bidi.getMirroredCharacter(line[index])) || line[index];
    const key = char === ' ' ? 'space' : level;
    if (last?.key === key && key !== 'space') last.chars.push(char);
    else spans.push({ key, chars: [char] });
  }
  return spans.map(({ chars }) =>
    (ARABIC_SCRIPT.test(chars.join('')) ? chars.reverse() : chars).join(''),
  );
}
