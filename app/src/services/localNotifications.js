import notifee, { AndroidImportance, AndroidVisibility, EventType } from '@notifee/react-native';
import { i18n } from '../i18n';

/** A notifee notification on one of our channels: `updates`, `alerts` or `reminders`. */
export async function notificationOf({ id, title, body, link = '', channel = 'updates' }) {
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`channels.${channel}`),
    importance: channel === 'updates' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    data: { link },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'updates' ? 'active' : 'timeSensitive',
    },
  };
}

/** Its text can reach a lock screen, so it must say nothing about health. */
export const showNotification = async content =>
  notifee.displayNotification(await notificationOf(content));

export const clearNotifications = () => notifee.cancelAllNotifications();

/** Calls `handler` with the link of each notification that is pressed, even to start the app. */
export function onNotificationPress(handler) {
  const pressed = ({ notification }) => notification.data?.link && handler(notification.data.link);
  const onEvent = async ({ type, detail }) => type === EventType.PRESS && pressed(detail);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee.getInitialNotification().then(initial => initial && pressed(initial));
}
