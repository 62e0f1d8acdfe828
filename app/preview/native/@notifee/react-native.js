import { phone } from '../../phone';

export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const AndroidVisibility = { PRIVATE: 0 };
export const EventType = { PRESS: 1 };

const listeners = new Set();

/** Lets a test press a notification. */
phone.pressNotification = notification =>
  listeners.forEach(listener => listener({ type: EventType.PRESS, detail: { notification } }));

export default {
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    phone.record('notification', { notification });
    return notification.id;
  },
  cancelAllNotifications: async () => void phone.record('notificationsCancelled'),
  getInitialNotification: async () => null,
  onForegroundEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  onBackgroundEvent() {},
};
