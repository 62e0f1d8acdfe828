import { latestAlert } from './queries.js';
import routes from './routes.js';
import { escalate } from './service.js';
import texts from './texts.js';

const escalation = {
  name: 'escalate urgent alerts',
  due: ({ db, now }) =>
    db.selectFrom('alerts').selectAll().where('escalatesAt', '<=', now).orderBy('escalatesAt'),
  run: escalate,
};

export default {
  routes,
  texts: [texts],
  sweeps: [escalation],
  home: async ctx => ({ latestAlert: await latestAlert(ctx, ctx.member.id) }),
};
