import { Linking } from 'react-native';
import Notice from '../../../components/common/Notice';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

/** A callback is never the way to get emergency help. */
const EmergencyNotice = () => {
  const { t } = useText();
  const { emergencyNumber: number } = useFamily().insurer;
  return (
    <Notice
      tone="warning"
      message={t('support.emergency')}
      action={{
        icon: 'phone',
        title: t('support.dial', { number }),
        onPress: () => Linking.openURL(`tel:${number}`),
      }}
    />
  );
};

export default EmergencyNotice;
