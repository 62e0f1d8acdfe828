import { Linking } from 'react-native';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

/** The two ways to get help now. `onDark` is for the urgent gradient. */
const UrgentActions = ({ alert, onDark }) => {
  const { t } = useText();
  const number = useFamily().insurer.emergencyNumber;
  return (
    <Stack gap="sm">
      <Button
        kind={onDark ? 'light' : 'solid'}
        icon="doctor"
        title={t('alerts.urgentDoctor')}
        onPress={() => openLink(`rafiq://urgent?alertId=${alert.id}&memberId=${alert.memberId}`)}
      />
      <Button
        kind={onDark ? 'ghost' : 'dangerTinted'}
        icon="phone"
        title={t('alerts.emergency', { number })}
        onPress={() => Linking.openURL(`tel:${number}`)}
      />
    </Stack>
  );
};

export default UrgentActions;
