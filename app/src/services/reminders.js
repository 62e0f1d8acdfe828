import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { notificationOf } from './localNotifications';

const PREFIX = 'reminder ';

/** Whether reminders are `shown` at all, and whether Android lets them be `exact`. */
export async function reminderAccess() {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    shown: authorizationStatus !== AuthorizationStatus.DENIED,
    exact: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();

/** Makes these the phone's only reminders. Each `{ key, at, title, body, link }` repeats daily. */
export async function setDailyReminders(reminders) {
  const wanted = new Map(reminders.map(reminder => [PREFIX + reminder.key, reminder]));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (id.startsWith(PREFIX) && !wanted.has(id)) await notifee.cancelTriggerNotification(id);
  }
  const { exact } = await reminderAccess();
  const type = exact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const [id, { at, ...content }] of wanted) {
    await notifee.createTriggerNotification(
      await notificationOf({ ...content, id, channel: 'reminders' }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: { type },
      },
    );
  }
}
