import { useText } from '../../hooks/useText';
import { openPhoneSettings } from '../../services/permissions';
import Notice from './Notice';

/** Explains what a denied permission was for, and leads to the phone's settings. */
const PermissionNotice = ({ title, message, onOpenSettings = openPhoneSettings }) => {
  const { t } = useText();
  const action = { title: t('common.openSettings'), icon: 'cog-outline', onPress: onOpenSettings };
  return <Notice tone="warning" title={title} message={message} action={action} />;
};

export default PermissionNotice;
