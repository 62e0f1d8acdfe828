const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Gives a typed or pasted number or code in ASCII, without invisible marks. */
export const foldDigits = text =>
  String(text)
    .replace(INVISIBLE, '')
    .replace(EASTERN_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/\u066c(?=\d{3}(?!\d))/g, '')
    .replace(/[\u066c\u060c]/g, ',')
    .trim();

/** The comparable form of a national ID, membership number, IBAN or SMS code. */
export const foldIdentifier = text =>
  foldDigits(text)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();

/** The comparable form of words: no case, diacritics or Arabic spelling variants. */
export const foldSearch = text =>
  foldDigits(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ة/g, 'ه')
    .replace(/\s+/g, ' ');

/** Keeps a number, IBAN or reference in its own order inside a right-to-left sentence. */
export const leftToRight = text => `\u2066${text}\u2069`;
