import { useOnline } from '../../api/connection';
import { useText } from '../../hooks/useText';
import Pill from '../common/Pill';

/** Marks a change that waits on the phone. `offlineOnly` spares a tick a flicker while it is sent. */
const NotSent = ({ offlineOnly }) => {
  const { t } = useText();
  const online = useOnline();
  if (offlineOnly && online) return null;
  return <Pill tone="waiting" icon="cloud-upload-outline" label={t('unsent.notSent')} />;
};

export default NotSent;
