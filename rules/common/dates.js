import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { ar, en: enGB };

const DATE_PATTERNS = {
  date: 'd MMMM yyyy',
  shortDate: 'd MMM yyyy',
  day: 'EEEE d MMMM',
  weekday: 'EEEE',
  dayMonth: 'd MMM',
  month: 'MMMM yyyy',
  time: 'HH:mm',
  dateTime: 'd MMM yyyy · HH:mm',
};

/**
 * Writes a calendar date or an instant, always Gregorian and with ASCII digits. An instant shows in
 * the machine's zone; pass a `TZDate` for another.
 */
export function formatDate(value, language, style = 'date') {
  const pattern = DATE_PATTERNS[style];
  return format(
    typeof value === 'string' ? parseISO(value) : value,
    // Arabic has no customary short month names.
    language === 'ar' ? pattern.replace(/\bMMM\b/, 'MMMM') : pattern,
    { locale: LOCALES[language] },
  );
}
