import { Linking } from 'react-native';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';

/** The props of a Button that dials the emergency number. */
export function useEmergencyCall() {
  const { t } = useText();
  const number = useFamily().insurer.emergencyNumber;
  return {
    icon: 'ambulance',
    title: t('records.emergency', { number }),
    onPress: () => Linking.openURL(`tel:${number}`),
  };
}
