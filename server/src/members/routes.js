import { field, joi } from '@rafiq/rules/common/schema';
import { coverStatus } from '@rafiq/rules/members/cover';
import { ofMember, ROLES, signedIn, staff } from '../core/access.js';
import { listQuery, wholeList } from '../core/page.js';
import { cardsOf } from './cards.js';
import { coversOf, familyOf, identifiedBy, presentMember, userById } from './queries.js';

const byMember = listQuery({ memberId: field.id() });

async function policiesOf({ db, actor, memberIds, today }) {
  const covers = await coversOf(
    db,
    actor.family.map(({ id }) => id),
  );
  const periodOf = cover => `${cover.policyNo} ${cover.endDate}`;
  const policies = new Map();
  for (const { memberId, suspended, ...cover } of covers) {
    if (!memberIds.includes(memberId) || policies.has(periodOf(cover))) continue;
    policies.set(periodOf(cover), {
      ...cover,
      status: coverStatus({ ...cover, suspended }, today),
      memberIds: covers
        .filter(other => periodOf(other) === periodOf(cover))
        .map(other => other.memberId),
    });
  }
  return [...policies.values()];
}

export default [
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user, their family and the insurer’s public settings',
    access: signedIn,
    async handler(ctx) {
      const [user, members] = await Promise.all([userById(ctx.db, ctx.actor.id), familyOf(ctx)]);
      return { ...user, members, insurer: ctx.config.insurer };
    },
  },
  {
    method: 'PUT',
    url: '/me/language',
    summary: 'Set the language of the user’s SMS',
    access: signedIn,
    body: joi.object({ language: field.language().required() }),
    handler: ({ db, actor, body }) =>
      db
        .updateTable('users')
        .set(body)
        .where('id', '=', actor.id)
        .returning('language')
        .executeTakeFirst(),
  },
  {
    method: 'GET',
    url: '/members',
    summary: 'The user’s family, principal first',
    access: signedIn,
    query: listQuery(),
    handler: async ctx => wholeList(await familyOf(ctx), ctx.query),
  },
  {
    method: 'GET',
    url: '/policies',
    summary: 'Policy periods, newest first',
    access: ofMember(),
    query: byMember,
    handler: async ctx => wholeList(await policiesOf(ctx), ctx.query),
  },
  {
    method: 'GET',
    url: '/cards',
    summary: 'Insurance cards, one per member',
    access: ofMember(),
    query: byMember,
    handler: async ctx => wholeList(await cardsOf(ctx, ctx.memberIds), ctx.query),
  },
  {
    method: 'GET',
    url: '/staff/members',
    summary: 'Find a member and their family by membership number or national ID',
    office: {
      command: 'members find',
      columns: ['id', 'userId', 'memberNo', 'relation', 'fullName', 'dateOfBirth'],
    },
    access: staff(ROLES),
    query: joi.object({ identifier: field.identifier().required() }),
    async handler({ db, crypto, query, today }) {
      const named = db
        .selectFrom('members')
        .select('userId')
        .where(identifiedBy(crypto, query.identifier));
      const members = await db
        .selectFrom('members')
        .select([
          'id',
          'userId',
          'memberNo',
          'relation',
          'fullName',
          'fullNameAr',
          'dateOfBirth',
          'consentAt',
        ])
        .where('userId', 'in', named)
        .orderBy('dateOfBirth')
        .execute();
      return wholeList(members.map(member => presentMember(member, today)));
    },
  },
];
