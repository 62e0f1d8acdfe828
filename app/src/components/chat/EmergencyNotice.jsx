import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';
import Button from '../common/Button';
import Notice from '../common/Notice';

const EmergencyNotice = ({ onLink }) => {
  const { t } = useText();
  const number = useFamily().insurer.emergencyNumber;
  return (
    <Notice
      tone="error"
      title={t('chat.emergency')}
      message={t('chat.emergencyHint', { number })}
      action={{ title: t('chat.urgent'), onPress: () => onLink('rafiq://urgent') }}
    >
      <Button
        kind="danger"
        icon="phone"
        title={t('chat.dial', { number })}
        onPress={() => onLink(`tel:${number}`)}
      />
    </Notice>
  );
};

export default EmergencyNotice;
