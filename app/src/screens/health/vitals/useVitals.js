import { HOUR } from '@rafiq/rules/common/calendar';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { create } from 'zustand';
import { useNow } from '../../../api/clock';
import { useApi } from '../../../api/queries';
import { twinParams } from '../../../services/healthRecord';
import { asRulesReading } from '../../../services/healthRecord/unsent';
import { lastDaysOf, withReadings } from '../chart/series';

export const RANGES = [7, 30, 90];
export const useRange = create(() => ({ days: 30 }));

/** The chosen range. A screen that is out of view catches up when it is shown again. */
function useShownDays() {
  const [days, setDays] = useState(useRange.getState().days);
  useFocusEffect(
    useCallback(() => {
      setDays(useRange.getState().days);
      return useRange.subscribe(range => setDays(range.days));
    }, []),
  );
  return days;
}

/** Each vital over the chosen range, with unsent readings drawn in. Empty until there is a twin. */
export function useVitals({ memberId, twin, readings, deleted }) {
  const days = useShownDays();
  const hour = Math.floor(useNow() / HOUR) * HOUR;
  // A week has finer buckets of its own. Until they come, it is cut from the daily ones.
  const week = useApi('/twin', twinParams(memberId, 7), { enabled: days === 7 }).data;
  const source = (days === 7 && week) || twin;
  return useMemo(
    () =>
      twin?.vitals.map(({ kind, latest, ...vital }, index) => {
        const waiting = readings.filter(reading => reading.kind === kind);
        const stored = latest && !deleted.includes(latest.id) ? [asRulesReading(latest)] : [];
        const series = lastDaysOf(source.vitals[index].series, days, hour);
        return {
          ...vital,
          kind,
          latest: [...stored, ...waiting].sort((a, b) => b.at - a.at)[0],
          series: withReadings(series, waiting),
        };
      }) ?? [],
    [twin, source, readings, deleted, days, hour],
  );
}
