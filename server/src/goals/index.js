import { field } from '@rafiq/rules/common/schema';
import { goalSchema } from '@rafiq/rules/vitals/schemas';
import { ofMember, ofRecord } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { createGoal, presentGoal, presentGoals, selectGoals } from './service.js';

const routes = [
  {
    method: 'GET',
    url: '/goals',
    summary: 'Goals with their progress, newest first, in base units',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    async handler(ctx) {
      const goals = await page(selectGoals(ctx.db, ctx.memberIds), ctx.query);
      return { ...goals, items: await presentGoals(ctx, goals.items) };
    },
  },
  {
    method: 'POST',
    url: '/goals',
    summary: 'Set a goal. One for blood pressure is systolic, and one for heart rate is at rest.',
    access: ofMember(),
    body: goalSchema,
    creates: { table: 'goals', answer: presentGoal },
    handler: async ctx => presentGoal(ctx, await createGoal(ctx)),
  },
  {
    method: 'DELETE',
    url: '/goals/:id',
    summary: 'Remove a goal',
    access: ofRecord('goals'),
    async handler({ db, record }) {
      await db.deleteFrom('goals').where('id', '=', record.id).execute();
    },
  },
];

const texts = {
  notifications: {
    goal: {
      met: {
        title: { en: 'Goal met', ar: 'تحقّق الهدف' },
        body: { en: 'Well done. Open Rafiq to see it.', ar: 'أحسنت! افتح رفيق للاطلاع عليه.' },
      },
    },
  },
};

export default { routes, texts: [texts] };
