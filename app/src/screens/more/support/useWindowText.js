import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useNow } from '../../../api/clock';
import { useText } from '../../../hooks/useText';

const NEAR_DAYS = ['today', 'tomorrow'];

/** Ways to write a call's window, on the phone's own clock. */
export function useWindowText() {
  const { t, date } = useText();
  const now = useNow();
  const day = instant => {
    const near = NEAR_DAYS[differenceInCalendarDays(new Date(instant), now)];
    return near ? t(`common.${near}`) : date(instant, 'day');
  };
  const times = (start, end) => ({ from: date(start, 'time'), to: date(end, 'time') });
  const hours = (start, end) => t('callbacks.hours', times(start, end));
  const window = (start, end) =>
    // A promise that runs into another day, as when today is full, is told by its end.
    differenceInCalendarDays(new Date(end) - 1, new Date(start))
      ? t('callbacks.by', { day: day(end), time: date(end, 'time') })
      : t('callbacks.window', { day: day(start), ...times(start, end) });
  return { now, day, hours, window };
}
