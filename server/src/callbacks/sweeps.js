import { release } from './queue.js';
import { change, notifyAbout, update } from './records.js';

const due = ({ db, now }, column) =>
  db.selectFrom('callbacks').selectAll().where(column, '<=', now);

export default [
  { name: 'abandoned callbacks', due: ctx => due(ctx, 'heldUntil'), run: release },
  {
    name: 'callback reminders',
    due: ctx => due(ctx, 'remindAt'),
    async run(ctx, callback) {
      await update(ctx, callback, { remindAt: null });
      if (ctx.now < callback.windowEnd) notifyAbout(ctx, callback, 'reminder');
    },
  },
  {
    name: 'missed callbacks',
    due: ctx =>
      due(ctx, 'windowEnd')
        .where('status', '=', 'open')
        .where('missed', '=', false)
        .where('heldUntil', 'is', null),
    async run(ctx, callback) {
      const firstCall = callback.firstCall ?? 'late';
      await change(ctx, callback, { missed: true, firstCall }, 'missed');
      notifyAbout(ctx, callback, 'missed');
    },
  },
];
