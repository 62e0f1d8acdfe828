import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { useEmergencyCall } from '../records/useEmergencyCall';

const EmergencyNotice = ({ onLink }) => {
  const { t } = useText();
  const call = useEmergencyCall();
  const number = useFamily().insurer.emergencyNumber;
  return (
    <Notice
      tone="error"
      title={t('chat.emergency')}
      message={t('chat.emergencyHint', { number })}
      action={{ title: t('urgent.title'), onPress: () => onLink('rafiq://urgent') }}
    >
      <Button kind="danger" {...call} />
    </Notice>
  );
};

export default EmergencyNotice;
