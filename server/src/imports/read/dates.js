import { addDays, isCalendarDate } from '@rafiq/rules/common/calendar';
import { foldDigits, foldSearch } from '@rafiq/rules/common/input';
import { Problem } from '@rafiq/rules/common/problem';

const EXCEL_DAY_ZERO = '1899-12-30';
/** A time of day that cannot move the date: one without a zone, or midnight in any. */
const TIME = /[t ](00:00(:00(\.0+)?)? ?(z|[+-]\d\d:?\d\d)|\d?\d:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;
const MONTHS = ['en', 'ar'].map(locale => {
  const { format } = new Intl.DateTimeFormat(locale, { month: 'long', calendar: 'gregory' });
  return Array.from({ length: 12 }, (_, month) => foldSearch(format(new Date(2000, month, 15))));
});

const monthNamed = word =>
  word.length < 3
    ? 0
    : Math.max(...MONTHS.map(names => names.findIndex(name => name.startsWith(word)) + 1));

function yearMonthDay(text, dateOrder) {
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  const parts = compact?.slice(1) ?? text.replace(/(?<=\d)(st|nd|rd|th)\b/, '').split(/[\s,./-]+/);
  if (parts.length !== 3) throw new Problem('dateInvalid');
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return [first, monthNamed(second) || second, third];
  if (/^\d\d$/.test(third)) throw new Problem('importShortYear');
  if (monthNamed(first)) return [third, monthNamed(first), second];
  if (monthNamed(second)) return [third, monthNamed(second), first];
  if (!dateOrder && first <= 12 && second <= 12 && Number(first) !== Number(second)) {
    throw new Problem('importDateOrder');
  }
  const dayFirst = dateOrder ? dateOrder === 'dmy' : first > 12;
  return dayFirst ? [third, second, first] : [third, first, second];
}

/** A date as spreadsheets and people write it, as `YYYY-MM-DD`. Nothing is guessed. */
export function readDate(cell, { dateOrder }) {
  const text = foldDigits(cell);
  if (/^(19|20)\d\d-\d\d-\d\d$/.test(text)) return text;
  if (/^\d{5}(\.\d+)?$/.test(text)) return addDays(EXCEL_DAY_ZERO, Math.floor(text));
  const [year, month, day] = yearMonthDay(foldSearch(text).replace(TIME, ''), dateOrder);
  if (year >= 1300 && year < 1500) throw new Problem('importHijri');
  const date = [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
  if (year < 1900 || !isCalendarDate(date)) throw new Problem('dateInvalid');
  return date;
}
