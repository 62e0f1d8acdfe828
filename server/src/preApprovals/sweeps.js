import { addDays, dateIn, DAY, HOUR } from '@rafiq/rules/common/calendar';
import { change, notifyAbout, selectPreApprovals, update } from './records.js';
import { cancelPreApproval } from './service.js';

/** Reminders wait for this hour of the insurer's morning. */
const REMINDER_HOUR = 9;

const withStatus = ({ db }, status) => selectPreApprovals(db).where('status', '=', status);

export default [
  {
    name: 'overdue pre-approvals',
    due: ctx =>
      withStatus(ctx, 'pending')
        .where('dueAt', '<', ctx.now)
        .where('waitingSince', 'is', null)
        .where('escalated', '=', false),
    run: (ctx, row) => change(ctx, row, { escalated: true }, { event: 'overdue' }),
  },
  {
    name: 'unanswered pre-approvals',
    due: ctx =>
      withStatus(ctx, 'pending').where(
        'waitingSince',
        '<=',
        new Date(ctx.now - ctx.config.preApprovalInfoDays * DAY),
      ),
    run: (ctx, row) => cancelPreApproval(ctx, row, { reason: 'documents_missing' }),
  },
  {
    name: 'expired pre-approvals',
    due: ctx => withStatus(ctx, 'approved').where('validTo', '<', ctx.today),
    run: (ctx, row) =>
      change(ctx, row, { status: 'expired' }, { event: 'expired', quiet: row.usedUp }),
  },
  {
    name: 'pre-approval reminders',
    due(ctx) {
      const { timeZone, preApprovalReminderDays } = ctx.config;
      const day = dateIn(ctx.now - REMINDER_HOUR * HOUR, timeZone);
      return withStatus(ctx, 'approved')
        .where('validTo', '<=', addDays(day, preApprovalReminderDays))
        .where('reminded', '=', false)
        .where('usedUp', '=', false);
    },
    run: async (ctx, row) => notifyAbout(ctx, await update(ctx, row, { reminded: true }), 'ending'),
  },
];
