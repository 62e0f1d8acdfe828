import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { ofMember } from '../core/access.js';
import { badField } from '../core/errors.js';
import { listQuery, wholeList } from '../core/page.js';
import { devicesOf } from './queries.js';

const LONGEST_SOURCE = 40;

function saveLink({ db, member, params: { source }, body, now }) {
  if (source.length > LONGEST_SOURCE)
    throw badField('source', 'tooLong', { limit: LONGEST_SOURCE });
  const changes = { origins: body.origins, lastSyncAt: body.synced ? now : undefined };
  return db
    .insertInto('deviceLinks')
    .values({ ...changes, memberId: member.id, source, origins: body.origins ?? sql`'{}'` })
    .onConflict(link => link.columns(['memberId', 'source']).doUpdateSet({ ...changes, source }))
    .returningAll()
    .executeTakeFirst();
}

const routes = [
  {
    method: 'GET',
    url: '/devices',
    summary: 'The health stores connected for a member',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: async ({ db, member, query }) => wholeList(await devicesOf(db, member.id), query),
  },
  {
    method: 'PUT',
    url: '/devices/:source',
    summary: 'Connect a health store, or record that it has synced',
    access: ofMember(),
    body: joi.object({
      memberId: field.id(),
      origins: joi.array().items(field.text()).max(50).description('The devices and apps in it'),
      synced: joi.boolean().description('A whole sync has just ended'),
    }),
    handler: saveLink,
  },
  {
    method: 'DELETE',
    url: '/devices/:source',
    summary: 'Disconnect a health store. Its readings stay.',
    access: ofMember(),
    query: joi.object({ memberId: field.id() }),
    async handler({ db, member, params }) {
      await db
        .deleteFrom('deviceLinks')
        .where('memberId', '=', member.id)
        .where('source', '=', params.source)
        .execute();
    },
  },
];

export default { routes };
