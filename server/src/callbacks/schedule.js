import {
  chooseWindow,
  freeWindows,
  nextFreeWindow,
  soonestWindow,
} from '@rafiq/rules/callbacks/windows';
import { MINUTE } from '@rafiq/rules/common/calendar';
import { Problem } from '@rafiq/rules/common/problem';
import { lock } from '../core/db/sql.js';
import { badField } from '../core/errors.js';

const CARE_RETRY_MINUTES = 5;

export const minutesAfter = (instant, minutes) => new Date(+instant + minutes * MINUTE);

function hoursOf(config) {
  const [opens, closes] = config.callbackHours.split('-');
  return {
    ...config.calendar,
    opens,
    closes,
    windowMinutes: config.callbackWindowMinutes,
    daysAhead: config.callbackDaysAhead,
  };
}

/** A request holds a place in the window that its promise ends with. `own` does not count. */
async function fullness({ db, now, config }, own) {
  const rows = await db
    .selectFrom('callbacks')
    .select('windowEnd')
    .where('status', '=', 'open')
    .where('team', '=', 'support')
    .where('windowEnd', '>', now)
    .$if(Boolean(own), select => select.where('id', '<>', own))
    .groupBy('windowEnd')
    .having(({ fn }) => fn.countAll(), '>=', config.callbackWindowPlaces)
    .execute();
  const full = new Set(rows.map(({ windowEnd }) => +windowEnd));
  return ({ end }) => full.has(+end);
}

/** The windows with room, and what "as soon as possible" would promise. */
export async function offeredWindows(ctx) {
  const args = [ctx.now, hoursOf(ctx.config), await fullness(ctx)];
  return { items: freeWindows(...args), soonest: soonestWindow(...args) };
}

/** Bookings take turns until they commit, so a window's last place is given once. */
async function lockedFullness(ctx, own) {
  await lock(ctx.db, 'callback windows');
  return fullness(ctx, own);
}

function columnsOf({ now, config }, { start, end, asap = false, movedFrom = null }) {
  const remindAt = minutesAfter(start, -config.callbackReminderMinutes);
  return {
    asap,
    movedFrom,
    windowStart: start,
    windowEnd: end,
    remindAt: remindAt > now ? remindAt : null,
    missed: false,
  };
}

const careWindow = ({ config }, start) => ({
  start,
  end: minutesAfter(start, config.callbackCareMinutes),
});

/** Takes a place for the wanted time, and gives the columns that record it. */
export async function bookWindow(ctx, { id, team }, wish) {
  let window = { ...careWindow(ctx, ctx.now), asap: true };
  if (team === 'support') {
    const isFull = await lockedFullness(ctx, id);
    try {
      window = chooseWindow(wish, ctx.now, hoursOf(ctx.config), isFull);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const status = error.code === 'callbackWindowFull' ? 409 : 400;
      throw badField('preferredAt', error.code, error.params, status);
    }
  }
  const preferredAt = window.asap || window.movedFrom ? window.start : wish.preferredAt;
  return { ...columnsOf(ctx, window), preferredAt };
}

/** Takes a place for the next try after an unanswered call. */
export async function bookRetry(ctx, { id, team }) {
  const { now, config } = ctx;
  if (team === 'care')
    return columnsOf(ctx, careWindow(ctx, minutesAfter(now, CARE_RETRY_MINUTES)));
  const from = minutesAfter(now, config.callbackRetryMinutes);
  return columnsOf(ctx, nextFreeWindow(from, hoursOf(config), await lockedFullness(ctx, id)));
}
