import Notice from '../../../components/common/Notice';
import { useEmergencyCall } from '../../../components/records/useEmergencyCall';
import { useText } from '../../../hooks/useText';

/** A callback is never the way to get emergency help. */
const EmergencyNotice = () => {
  const { t } = useText();
  const action = useEmergencyCall();
  return <Notice tone="warning" message={t('support.emergency')} action={action} />;
};

export default EmergencyNotice;
