import { foldDigits, foldSearch } from '@rafiq/rules/common/input';
import { Problem } from '@rafiq/rules/common/problem';
import { readDate } from './dates.js';

const NOTHING = /^(|[-–—]+|n\/a|null|nan|none|\\n)$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
/** What Arabic turns into when it is saved in a Western code page, or its UTF-8 is read as one. */
const GARBLED = /[\0\ufffd]|\?{3}|([ØÙ][^\s\w]){2}/;
const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;
/** A whole number that was given thousands separators or an empty fraction. */
const FORMATTED = /^\d{1,3}((,\d{3})+(\.00?)?|(\.\d{3}){2,})$|^\d+[.,]0$/;

/** What a cell holds, without the wrapping that keeps Excel from changing it. Undefined if blank. */
export function contentOf(cell = '') {
  if (typeof cell === 'number') return cell;
  if (GARBLED.test(cell)) throw new Problem('importEncoding');
  const text = cell
    .normalize()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1');
  if (SPREADSHEET_ERROR.test(text)) throw new Problem('importCellError');
  return NOTHING.test(foldDigits(text)) ? undefined : text;
}

/** A number that is a name, such as an ID or a phone number, in which every digit counts. */
function code(content) {
  const text = foldDigits(content).normalize('NFKC');
  if (content >= 1e15 && typeof content === 'number') throw new Problem('importDigitsLost');
  if (SCIENTIFIC.test(text)) throw new Problem('importDigitsLost');
  return FORMATTED.test(text) ? text.replace(/[.,]00?$|[.,]/g, '') : text;
}

function decimal(content) {
  const text = foldDigits(content).replace('−', '-');
  return /^[+-]?\d*[.,]?\d+$/.test(text) ? Number(text.replace(',', '.')) : text;
}

function percent(content) {
  const text = foldDigits(content);
  const number = decimal(text.replace(/^[%٪] ?| ?[%٪]$/, ''));
  if (!/[%٪]/.test(text) && number > 0 && number < 1) throw new Problem('importPercent');
  return number;
}

/** An amount, which may name its currency. `decimalMark` settles 1,250 against 1.250. */
function amount(content, { decimalMark }) {
  if (typeof content === 'number') return content;
  const text = foldDigits(content);
  if (SCIENTIFIC.test(text)) throw new Problem('importDigitsLost');
  const [, whole, mark, rest] = /^(\D*[1-9]\d{0,2})([.,])(\d{3}\D*)$/.exec(text) ?? [];
  if (!decimalMark || !mark) return text;
  return mark === (decimalMark === 'comma' ? ',' : '.') ? `${whole}.${rest}` : whole + rest;
}

/** One of a few values, each given with the other words that files use for it. */
function choice(words) {
  const key = word => foldSearch(word).replace(/[\s_-]/g, '');
  const values = new Map(
    Object.entries(words).flatMap(([value, others]) =>
      [value, ...others].map(word => [key(word), value]),
    ),
  );
  return content => values.get(key(content)) ?? String(content);
}

/** Each reader turns a cell's content into what its column's schema takes. */
export const cell = {
  date: readDate,
  code,
  decimal,
  percent,
  amount,
  choice,
  list: content =>
    String(content)
      .split(/[,;|،؛]/)
      .map(part => part.trim())
      .filter(Boolean),
  yesNo: choice({ true: ['yes', 'y', '1', 'نعم', 'صواب'], false: ['no', 'n', '0', 'لا', 'خطأ'] }),
};
