import { Linking } from 'react-native';
import Button from '../../../../components/common/Button';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';

const EmergencyButton = props => {
  const { t } = useText();
  const { emergencyNumber: number } = useFamily().insurer;
  return (
    <Button
      kind="dangerTinted"
      icon="ambulance"
      title={t('urgent.emergency', { number })}
      onPress={() => Linking.openURL(`tel:${number}`)}
      {...props}
    />
  );
};

export default EmergencyButton;
