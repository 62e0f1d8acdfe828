import { formatValue } from '@rafiq/rules/vitals/kinds';
import { StyleSheet, View } from 'react-native';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors } from '../../../styles/tokens';
import { INKS } from './Plot';

export const Key = ({ shape = 'dot', ink, label }) => (
  <Stack row gap={6} style={styles.key}>
    <View style={[styles[shape], { backgroundColor: ink }]} />
    <Text variant="caption" style={styles.key}>
      {label}
    </Text>
  </Stack>
);

const Legend = ({ kind, unit, usual, lines }) => {
  const { t } = useText();
  const thresholds = ['warn', 'urgent'].flatMap(severity => {
    const values = lines.filter(line => line.severity === severity);
    const at = values.map(line => formatValue(line, unit)).join(t('health.listComma'));
    return at
      ? { shape: 'dash', ink: INKS[severity], label: t(`health.chart.${severity}`, { at }) }
      : [];
  });
  const keys = [
    kind === 'bp' && { ink: INKS.first, label: t('health.chart.systolic') },
    kind === 'bp' && { ink: INKS.second, label: t('health.chart.diastolic') },
    usual && {
      shape: 'band',
      ink: INKS.usual,
      label: t(kind === 'hr' ? 'health.chart.usualAtRest' : 'health.chart.usual'),
    },
    ...thresholds,
  ];
  return (
    <Stack row wrap style={styles.legend}>
      {keys.filter(Boolean).map(key => (
        <Key key={key.label} {...key} />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  legend: { rowGap: 2 },
  key: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  dash: { width: 12, height: 2 },
  band: { width: 14, height: 10, borderRadius: 3, borderWidth: 1, borderColor: colors.pale },
});

export default Legend;
