import { useEffect, useState } from 'react';
import { onForeground } from '../../../../api/sync';
import PermissionNotice from '../../../../components/common/PermissionNotice';
import { useText } from '../../../../hooks/useText';
import { openAlarmSettings, reminderAccess } from '../../../../services/reminders';

/** Says so if the phone will not show reminders, or not on time. */
const ReminderNotice = () => {
  const { t } = useText();
  const [access, setAccess] = useState({ shown: true, exact: true });
  useEffect(() => {
    const look = () => reminderAccess().then(setAccess);
    look();
    return onForeground(look);
  }, []);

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
