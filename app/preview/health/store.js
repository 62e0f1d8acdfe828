// The data behind both health-store stand-ins, and the handle by which tests change it.
import { addDays, startOfDay } from 'date-fns';
import { now } from '../../src/api/clock';
import { WATCH, inventedRecords, inventedSteps } from './invented';

const KEY = 'preview.healthStore';
const FRESH = {
  status: 'available', // or 'outdated', 'missing'
  invented: true,
  refused: [], // types that the member turns down at the prompt, or 'background'
  asked: false,
  failOnPage: null,
  expireTokens: false,
  pagesRead: 0,
  log: [],
};

let state = { ...FRESH, ...JSON.parse(globalThis.localStorage?.getItem(KEY) ?? '{}') };

export const healthStandIn = {
  get state() {
    return state;
  },
  set(changes) {
    state = { ...state, ...changes };
    globalThis.localStorage?.setItem(KEY, JSON.stringify(state));
  },
  reset: changes => healthStandIn.set({ ...FRESH, ...changes }),
  /** Records are `{ type, at, value, value2?, device?, id? }`; a type is a kind or `resting`. */
  add(records) {
    const added = records.map((record, index) => ({
      id: `added-${state.log.length + index}`,
      device: WATCH,
      ...record,
    }));
    healthStandIn.set({ log: [...state.log, ...added] });
  },
  remove(id) {
    const { type } = state.log.find(record => record.id === id);
    healthStandIn.set({ log: [...state.log, { id, type, removed: true }] });
  },
};
globalThis.healthStandIn = healthStandIn;

export const mayRead = type => state.asked && !state.refused.includes(type);

/** The position after everything that the store now holds. */
export const endOfLog = () => ({ time: now().getTime(), index: state.log.length });

/** Up to `limit` changes of a type after a position, and the position after them. */
export function changesAfter(type, { time = 0, index = 0 }, limit, since = 0) {
  healthStandIn.set({ pagesRead: state.pagesRead + 1 });
  if (state.pagesRead === state.failOnPage) throw new Error('The health store did not answer');
  const invented = state.invented
    ? inventedRecords(type, Math.max(time, since), now().getTime())
    : [];
  const last = new Map(state.log.map(record => [record.id, record]));
  const logged = state.log
    .map((record, place) => ({ ...record, place, current: last.get(record.id) === record }))
    .slice(index)
    .filter(each => each.current && each.type === type && (each.removed || each.at >= since));
  const page = [...invented, ...logged].slice(0, limit);
  return {
    records: page.filter(record => !record.removed),
    removed: page.filter(record => record.removed).map(record => record.id),
    more: invented.length + logged.length > limit,
    position: {
      time: invented[Math.min(invented.length, limit) - 1]?.at ?? time,
      index: (page[page.length - 1]?.place ?? index - 1) + 1,
    },
  };
}

/** Each day's steps. Devices count the same walks, so the one that saw most stands for the day. */
export function stepTotals(from, to) {
  const days = [];
  for (let day = new Date(from); day < to; day = addDays(day, 1)) {
    const byDevice = state.invented ? { [WATCH]: inventedSteps(Number(day), now().getTime()) } : {};
    for (const { type, at, value, device } of state.log) {
      if (type !== 'steps' || Number(startOfDay(at)) !== Number(day)) continue;
      byDevice[device] = (byDevice[device] ?? 0) + value;
    }
    const total = Math.max(0, ...Object.values(byDevice));
    days.push({ start: day, end: addDays(day, 1), total, devices: Object.keys(byDevice) });
  }
  return days;
}
