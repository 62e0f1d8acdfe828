import { phone } from '../../phone';

export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const AndroidVisibility = { PRIVATE: 0 };
export const EventType = { PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };
export const RepeatFrequency = { DAILY: 1 };
export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const AndroidNotificationSetting = { DISABLED: 0, ENABLED: 1 };

const allows = name => Number(!phone.settings.denied.includes(name));

// Triggers outlive the app, so they are among the phone's settings, by their notification's id.
const triggers = () => phone.settings.triggers ?? {};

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
  async createTriggerNotification(notification, trigger) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    // Android drops an exact alarm that the app may not set.
    const exact = trigger.alarmManager?.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    if (!exact || allows('alarms')) {
      phone.set({ triggers: { ...triggers(), [notification.id]: { notification, trigger } } });
    }
    return notification.id;
  },
  getTriggerNotificationIds: async () => Object.keys(triggers()),
  async cancelTriggerNotification(id) {
    const { [id]: _cancelled, ...others } = triggers();
    phone.set({ triggers: others });
  },
  async cancelAllNotifications() {
    phone.record('notificationsCancelled');
    phone.set({ triggers: {} });
  },
  getNotificationSettings: async () => ({
    authorizationStatus: allows('notifications'),
    android: { alarm: allows('alarms') },
  }),
  openAlarmPermissionSettings: async () => void phone.record('settings', { page: 'alarms' }),
  getInitialNotification: async () => null,
  onForegroundEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  onBackgroundEvent() {},
};
