import { callbackStage } from '@rafiq/rules/callbacks/state';
import { MAX_SHOWN } from './records.js';
import { joined } from './wording.js';

export default async function callbacks({ db, actor, now, say, link, code, instant, callMe }) {
  const latest = await db
    .selectFrom('callbacks')
    .selectAll()
    .where('userId', '=', actor.id)
    .orderBy('createdAt', 'desc')
    .limit(20)
    .execute();
  if (!latest.length) return { text: say('callback.none'), links: [callMe('other')] };
  const open = latest.filter(({ status }) => status === 'open');
  return joined(
    (open.length ? open.slice(0, MAX_SHOWN) : [latest[0]]).map(callback => {
      const reference = code(callback.reference);
      return {
        text: say(`callback.${callbackStage(callback, now)}`, {
          reference,
          day: instant(callback.windowStart, 'day'),
          from: instant(callback.windowStart, 'time'),
          to: instant(callback.windowEnd, 'time'),
        }),
        links: [link('request', `callbacks/${callback.id}`, { reference })],
      };
    }),
  );
}
