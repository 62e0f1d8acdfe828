import { MINUTE } from '@rafiq/rules/common/calendar';
import { baseUnit } from '@rafiq/rules/vitals/kinds';

export const A_DAY = 24 * 60;

export const named = alerts => alerts.map(({ kind, severity }) => `${kind} ${severity}`).sort();

/** Makes and sends a family's readings. Blood pressure is given as `[185, 95]`. */
export function healthOf(server, family) {
  const readingFrom =
    source =>
    (kind, values, minutesAgo = 0, rest = {}) => {
      const [value, value2] = [values].flat();
      const takenAt = new Date(server.services.clock.now() - minutesAgo * MINUTE).toISOString();
      return { kind, value, value2, unit: baseUnit(kind), takenAt, source, ...rest };
    };
  const itemsAt = async url => (await family.get(url)).items;
  return {
    family,
    manual: readingFrom('manual'),
    sensed: readingFrom('device'),
    sync: (readings, rest) => family.post('/vitals', { readings, ...rest }),
    alerts: () => itemsAt('/alerts'),
    series: (kind, days = 7) => itemsAt(`/vitals/series?kind=${kind}&days=${days}`),
  };
}
