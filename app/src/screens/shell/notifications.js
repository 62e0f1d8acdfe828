import { localized } from '@rafiq/rules/common/translations';
import { get, request } from '../../api/client';
import { load, refresh } from '../../api/queries';
import { onSocket } from '../../api/socket';
import { i18n } from '../../i18n';
import { PushGateway } from '../../services/push';

const ignore = () => {};

/** A notification's link, made to switch to its member. */
export const linkOf = ({ link, memberId }) =>
  link && memberId && !link.includes('memberId=')
    ? `${link}${link.includes('?') ? '&' : '?'}memberId=${memberId}`
    : (link ?? undefined);

/** Hands the server's notifications to the gateway: live ones, and those missed while away. */
export function followNotifications() {
  const seen = new Set();

  async function deliver(notifications) {
    const { preferences } = await load('/me');
    for (const notification of notifications) {
      const { id, topic } = notification;
      if (seen.has(id) || preferences.muted?.includes(topic)) continue;
      seen.add(id);
      PushGateway.deliver({
        id,
        topic,
        link: linkOf(notification),
        title: localized(notification, 'title', i18n.language),
        body: localized(notification, 'body', i18n.language),
      });
    }
    const ids = notifications.map(({ id }) => id);
    await request({ method: 'POST', url: '/notifications/delivered', data: { ids } });
  }

  async function deliverMissed() {
    const { items } = await get('/notifications', { undelivered: true, limit: 200 });
    if (!items.length) return;
    refresh();
    await deliver(items.reverse());
  }

  PushGateway.register().catch(ignore);
  // What fails here is still undelivered on the server, and comes with the next connection.
  const stops = [
    onSocket('notification', notification => deliver([notification]).catch(ignore)),
    onSocket('connect', () => deliverMissed().catch(ignore)),
  ];
  return () => stops.forEach(stop => stop());
}
