import ruleTexts from '@rafiq/rules/claims/texts';
import { joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { shared } from '../core/config.js';
import catalogueRoutes from './catalogue-routes.js';
import notificationTexts from './notification-texts.js';
import routes from './routes.js';
import staffRoutes from './staff-routes.js';
import sweeps from './sweeps.js';
import texts from './texts.js';

const days = count => joi.number().integer().min(1).max(3650).default(count);

/** Only Saudi Arabia's regulator is known; a production server elsewhere must name its own. */
const regulator = saudi =>
  joi
    .string()
    .default(saudi)
    .when('$production', {
      is: true,
      then: joi.when('COUNTRY', { not: 'SA', then: joi.required() }),
    });

const settings = {
  CLAIM_DECISION_DAYS: shared(days(10)),
  CLAIM_REPLY_DAYS: days(30),
  CLAIM_APPEAL_DAYS: days(180),
  REGULATOR_NAME: regulator('Insurance Authority'),
  REGULATOR_NAME_AR: regulator('هيئة التأمين'),
  REGULATOR_PHONE: regulator('8001240551'),
  REGULATOR_URL: regulator('https://care.ia.gov.sa'),
};

async function home({ db, member }) {
  const { rows } = await sql`
    select count(*) as open, count(*) filter (where status = 'info_needed') as waiting_for_member,
      (array_agg(id order by asked_at) filter (where status = 'info_needed'))[1] as longest_waiting,
      exists (select from claims where member_id = ${member.id}) as any
    from claims where member_id = ${member.id} and is_open
  `.execute(db);
  return { claims: rows[0] };
}

export default {
  routes: [...routes, ...staffRoutes, ...catalogueRoutes],
  texts: [ruleTexts, texts, notificationTexts],
  settings,
  sweeps,
  home,
  demo: { order: 20, seed: async demo => (await import('./demo.js')).seed(demo) },
};
