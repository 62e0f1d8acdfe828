import demo from './demo.js';
import routes from './routes.js';
import { openInterventions, tasksOf } from './service.js';
import staffRoutes from './staff-routes.js';
import texts from './texts.js';

async function home(ctx) {
  const [tasks, { count }] = await Promise.all([
    tasksOf(ctx, ctx.member.id),
    openInterventions(ctx.db)
      .select(eb => eb.fn.countAll().as('count'))
      .where('memberId', '=', ctx.member.id)
      .executeTakeFirst(),
  ]);
  return { tasks, openInterventions: count };
}

export default { routes: [...routes, ...staffRoutes], texts: [texts], home, demo };
