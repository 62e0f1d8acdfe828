import { StyleSheet } from 'react-native';
import Pill from '../../../components/common/Pill';
import Stack from '../../../components/common/Stack';
import { useText } from '../../../hooks/useText';
import { SEVERITY_TONES } from '../shared/vitals';

const AlertPills = ({ alert: { severity, acknowledged, unsent } }) => {
  const { t } = useText();
  return (
    <Stack row wrap gap="xs" style={styles.pills}>
      <Pill tone={SEVERITY_TONES[severity]} label={t(`twin.severities.${severity}`)} />
      {acknowledged && <Pill tone="neutral" icon="check" label={t('alerts.acknowledged')} />}
      {unsent && <Pill tone="waiting" icon="cloud-upload-outline" label={t('unsent.notSent')} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  pills: { flexShrink: 1 },
});

export default AlertPills;
