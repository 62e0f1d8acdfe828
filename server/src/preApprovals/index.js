import { joi } from '@rafiq/rules/common/schema';
import { shared } from '../core/config.js';
import seed from './demo.js';
import hooks from './hooks.js';
import { summaryOf } from './present.js';
import { activeOn, selectPreApprovals } from './records.js';
import report from './report.js';
import routes from './routes.js';
import staffRoutes from './staffRoutes.js';
import sweeps from './sweeps.js';
import texts from './texts.js';

const whole = (usual, max) => joi.number().integer().min(1).max(max).default(usual);

const settings = {
  PRE_APPROVAL_ANSWER_MINUTES: shared(whole(60, 20_160)),
  PRE_APPROVAL_VALID_DAYS: whole(30, 366),
  PRE_APPROVAL_REMINDER_DAYS: whole(3, 60),
  PRE_APPROVAL_INFO_DAYS: whole(14, 180),
};

async function home(ctx) {
  const active = await selectPreApprovals(ctx.db)
    .where('memberId', '=', ctx.member.id)
    .where(activeOn(ctx.today))
    .orderBy('dueAt')
    .execute();
  const pending = active.filter(({ status }) => status === 'pending').slice(0, 3);
  return {
    preApprovals: { active: active.length, pending: pending.map(row => summaryOf(ctx, row)) },
  };
}

export default {
  routes: [...routes, ...staffRoutes, report],
  demo: { order: 30, seed },
  settings,
  home,
  sweeps,
  hooks,
  texts: [texts],
};
