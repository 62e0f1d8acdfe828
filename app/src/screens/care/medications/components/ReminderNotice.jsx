import PermissionNotice from '../../../../components/common/PermissionNotice';
import { usePhoneState } from '../../../../hooks/usePhoneState';
import { useText } from '../../../../hooks/useText';
import { openAlarmSettings, reminderAccess } from '../../../../services/reminders';

/** Says so if the phone will not show reminders, or not on time. */
const ReminderNotice = () => {
  const { t } = useText();
  const access = usePhoneState(reminderAccess, { shown: true, exact: true });

  if (!access.shown)
    return <PermissionNotice title={t('reminders.off')} message={t('reminders.offHint')} />;
  if (access.exact) return null;
  return (
    <PermissionNotice
      title={t('reminders.late')}
      message={t('reminders.lateHint')}
      onOpenSettings={openAlarmSettings}
    />
  );
};

export default ReminderNotice;
