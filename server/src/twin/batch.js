import { dayNumber } from '@rafiq/rules/twin/days';
import { checkReading } from '@rafiq/rules/vitals/reading';
import { keyOf, readingsBetween, readingsNamed } from '../vitals/readings.js';
import { spanOfDays } from '../vitals/series.js';

/** Checks each reading on its own, so that a bad one does not refuse the others. */
export function checkBatch({ now, t }, inputs) {
  const readings = [];
  const rejected = [];
  const time = now.getTime();
  inputs.forEach((input, index) => {
    const { reading, field, problem } = checkReading(input, time);
    if (reading) return readings.push(reading);
    const { code, params } = problem;
    return rejected.push({ index, field, code, message: t(`errors.${code}`, params) });
  });
  return { readings, rejected };
}

/** A health store's pulse record holds many samples. Any other record is one reading. */
const storeNameOf = ({ externalId, kind, at }) =>
  externalId && `${kind} ${kind === 'hr' ? at : ''} ${externalId}`;

/** Of readings that share a name, the last is the corrected one. */
function lastOfEach(readings, nameOf) {
  const last = new Map();
  for (const reading of readings) if (nameOf(reading)) last.set(nameOf(reading), reading);
  if (!last.size) return readings;
  return readings.filter(reading => (last.get(nameOf(reading)) ?? reading) === reading);
}

/** The stored readings that the batch gives other values for, or that the health store deleted. */
async function corrected(db, memberId, readings, deleted) {
  const named = name => [...new Set(readings.map(reading => reading[name]).filter(Boolean))];
  const found = await Promise.all([
    readingsNamed(db, memberId, 'id', named('id')),
    readingsNamed(db, memberId, 'externalId', [...named('externalId'), ...deleted]),
  ]);
  const stored = found.flat();
  if (!stored.length) return [];
  const keys = new Set(readings.map(keyOf));
  const names = new Set([...named('id'), ...readings.map(storeNameOf).filter(Boolean)]);
  const gone = new Set(deleted);
  const isNamed = old =>
    names.has(old.id) || names.has(storeNameOf(old)) || gone.has(old.externalId);
  return stored.filter(old => !keys.has(keyOf(old)) && isNamed(old));
}

/** A day has one step total: the one stamped latest, and of equals the one sent last. */
async function stepTotals({ db, config: { timeZone } }, memberId, totals, stale) {
  if (!totals.length) return { fresh: [], replaced: [] };
  const days = totals.map(({ at }) => dayNumber(at, timeZone));
  const span = spanOfDays(Math.min(...days), Math.max(...days), timeZone);
  const found = await readingsBetween(db, memberId, 'steps', span, { withDeleted: true });
  const gone = new Set([...stale, ...found.filter(old => old.deleted)].map(keyOf));
  const stored = found.filter(old => !gone.has(keyOf(old)));
  const wanted = totals.filter(total => !gone.has(keyOf(total)));
  const byDay = new Map();
  for (const total of [...stored, ...wanted]) {
    const day = dayNumber(total.at, timeZone);
    const rival = byDay.get(day);
    if (!rival || (total.at >= rival.at && keyOf(total) !== keyOf(rival))) byDay.set(day, total);
  }
  const standing = new Set(byDay.values());
  return {
    fresh: totals.filter(total => standing.has(total)),
    replaced: stored.filter(total => !standing.has(total)),
  };
}

/** What a batch changes: `fresh` readings to store unless they are repeats, and `stale` ones to go. */
export async function planBatch(ctx, memberId, sent, deleted) {
  const readings = lastOfEach(
    lastOfEach(sent, ({ id }) => id),
    storeNameOf,
  );
  const stale = await corrected(ctx.db, memberId, readings, deleted);
  const totals = readings.filter(({ kind }) => kind === 'steps');
  const { fresh, replaced } = await stepTotals(ctx, memberId, totals, stale);
  return {
    fresh: [...readings.filter(({ kind }) => kind !== 'steps'), ...fresh],
    stale: [...new Map([...stale, ...replaced].map(old => [keyOf(old), old])).values()],
  };
}
