import { DAY } from '@rafiq/rules/common/calendar';
import { userById } from '../members/queries.js';
import { sendSms } from '../sms/service.js';
import { changeClaim } from './change.js';
import { reject } from './decision.js';

const REMINDERS = 2;

/** Claims that have had this many reminders, and have waited their share of the time to reply. */
const waitingAfter =
  reminders =>
  ({ db, now, config }) => {
    const wait = (config.claimReplyDays * DAY * (reminders + 1)) / (REMINDERS + 1);
    return db
      .selectFrom('claims')
      .selectAll()
      .where('askedAt', '<=', new Date(now - wait))
      .where('reminders', '=', reminders);
  };

/** By SMS too, since a closed app hears nothing. */
async function remind(ctx, claim) {
  const { userId } = await changeClaim(
    ctx,
    claim,
    { reminders: claim.reminders + 1 },
    { event: 'reminded' },
  );
  const { phone, language } = await userById(ctx.db, userId);
  const params = { reference: claim.reference };
  await sendSms(ctx, { phone, language, kind: 'claimReminder', params });
}

export default [
  { name: 'first claim reminder', due: waitingAfter(0), run: remind },
  { name: 'second claim reminder', due: waitingAfter(1), run: remind },
  {
    name: 'unanswered claims',
    due: waitingAfter(REMINDERS),
    run: (ctx, claim) => reject(ctx, claim, { reason: 'documents_missing' }),
  },
];
