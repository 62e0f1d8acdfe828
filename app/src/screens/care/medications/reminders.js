import { MINUTE } from '@rafiq/rules/common/calendar';
import { planReminders } from '@rafiq/rules/medications/doses';
import { QueryObserver } from '@tanstack/react-query';
import { get } from '../../../api/client';
import { queryClient } from '../../../api/queries';
import { onForeground } from '../../../api/sync';
import { useWrites } from '../../../api/writes';
import { i18n } from '../../../i18n';
import { reportCrash } from '../../../services/crashReports';
import { setDailyReminders } from '../../../services/reminders';
import { withUnsent } from './unsent';

/** A trigger must still be in the future when the phone gets it. */
const HEAD_START = 5_000;

let setting = Promise.resolve();

/** Resolves once the phone has the latest reminders, or none after a sign-out. */
export const remindersSettled = () => setting;

/** They can reach a lock screen, so they name no medicine and no person. */
const remindersFor = medications =>
  planReminders(medications, new Date(Date.now() + HEAD_START)).map(({ time, at, memberIds }) => ({
    key: time,
    at,
    title: i18n.t('reminders.title', { time }),
    body: i18n.t('reminders.body'),
    link: `rafiq://medications?memberId=${memberIds[0]}`,
  }));

function set(medications) {
  setting = setting.then(() => setDailyReminders(remindersFor(medications))).catch(reportCrash);
}

/** Keeps the phone's reminders in step with the family's schedules. Gives its undoing. */
export function keepReminders() {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['/medications', {}],
    queryFn: () => get('/medications'),
  });
  let lastSet;

  function follow() {
    const { data } = observer.getCurrentResult();
    if (!data) return;
    const medications = withUnsent(data.items, useWrites.getState().writes);
    const schedules = medications.map(({ memberId, times, remind }) => [memberId, times, remind]);
    const wanted = JSON.stringify([schedules, i18n.language, new Date().getTimezoneOffset()]);
    if (wanted !== lastSet) set(medications);
    lastSet = wanted;
  }

  const watchingZone = setInterval(follow, MINUTE);
  i18n.on('languageChanged', follow);
  const stops = [
    observer.subscribe(follow),
    useWrites.subscribe(follow),
    // While the app was away, the clock or a permission may have changed.
    onForeground(() => {
      lastSet = undefined;
      follow();
    }),
  ];
  return () => {
    clearInterval(watchingZone);
    i18n.off('languageChanged', follow);
    for (const stop of stops) stop();
    set([]);
  };
}
