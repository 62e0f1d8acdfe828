import { field, joi } from '@rafiq/rules/common/schema';
import { signedIn } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { presentNotification } from '../core/notification.js';
import { listQuery, page } from '../core/page.js';

const routes = [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'Notifications, newest first',
    access: signedIn,
    query: listQuery({
      undelivered: joi.boolean().description('Only those that no phone has shown'),
    }),
    handler: ({ db, actor, query, translate }) =>
      page(
        db
          .selectFrom('notifications')
          .selectAll()
          .where('userId', '=', actor.id)
          .$if(Boolean(query.undelivered), select => select.where('deliveredAt', 'is', null)),
        query,
        { by: ['createdAt', 'seq'], present: row => presentNotification(translate, row) },
      ),
  },
  {
    method: 'POST',
    url: '/notifications/delivered',
    summary: 'Record that the phone has shown these notifications',
    access: signedIn,
    audited: false,
    body: joi.object({ ids: joi.array().items(field.id()).max(200).required() }),
    async handler({ db, actor, now, body }) {
      await db
        .updateTable('notifications')
        .set({ deliveredAt: now })
        .where('userId', '=', actor.id)
        .where(anyOf('id', body.ids))
        .execute();
    },
  },
];

export default { routes };
