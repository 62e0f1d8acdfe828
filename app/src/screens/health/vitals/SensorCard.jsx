import { leftToRight } from '@rafiq/rules/common/input';
import { describeValue } from '@rafiq/rules/vitals/describe';
import { formatValue } from '@rafiq/rules/vitals/kinds';
import { LIMITS } from '@rafiq/rules/vitals/thresholds';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import Pairs from '../../../components/common/Pairs';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors, radius, tones } from '../../../styles/tokens';
import { Key } from '../chart/Legend';
import { useUnits } from '../shared/useRecord';
import { useForecastRow } from './TwinCard';

const { urgent, low, high, veryHigh } = LIMITS.glucose;

const bandsOf = glucose => [
  { name: 'veryLow', share: glucose.veryLow, ink: tones.refused.color, to: urgent },
  {
    name: 'low',
    share: glucose.below - glucose.veryLow,
    ink: colors.danger,
    from: urgent,
    to: low,
  },
  { name: 'inRange', share: glucose.inRange, ink: colors.emeraldGlow, from: low, to: high },
  {
    name: 'high',
    share: glucose.above - glucose.veryHigh,
    ink: colors.warning,
    from: high,
    to: veryHigh,
  },
  { name: 'veryHigh', share: glucose.veryHigh, ink: tones.underway.color, from: veryHigh },
];

const percent = (share, decimals = 0) =>
  leftToRight(share > 0 && share < 1 ? '<1%' : `${share.toFixed(decimals)}%`);

/** A glucose sensor's forecast, time in each range, and the figures that clinics use. */
const SensorCard = ({ twin }) => {
  const { t } = useText();
  const unit = useUnits()('glucose');
  const forecast = useForecastRow(twin);
  const { glucose } = twin;
  if (!glucose) return null;
  const bands = bandsOf(glucose);
  const shown = value => formatValue({ value: value ?? 0 }, unit);
  return (
    <Card
      title={t('insight.sensor')}
      icon="access-point"
      trailing={<Text variant="caption">{t('health.days', { count: glucose.days })}</Text>}
    >
      {forecast ? (
        <Row bare {...forecast} />
      ) : (
        <Text variant="small">{t('insight.noForecast')}</Text>
      )}
      <View aria-hidden style={styles.bar}>
        {bands
          .filter(({ share }) => share > 0)
          .map(({ name, share, ink }) => (
            <View key={name} style={{ flex: share, minWidth: 3, backgroundColor: ink }} />
          ))}
      </View>
      <Stack gap="xs">
        {bands.map(({ name, share, ink, from, to }) => (
          <Stack key={name} row justify="space-between" accessible>
            <Key
              ink={ink}
              label={t(`insight.bands.${name}`, { from: shown(from), to: shown(to) })}
            />
            <Text variant="strong">{percent(share)}</Text>
          </Stack>
        ))}
      </Stack>
      <Pairs
        items={[
          { label: t('health.average'), value: describeValue({ value: glucose.mean }, unit, t) },
          { label: t('insight.gmi'), value: percent(glucose.gmi, 1) },
          { label: t('insight.cv'), value: percent(glucose.cv) },
        ]}
      />
      <Text variant="small">{t('insight.sensorAbout')}</Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
});

export default SensorCard;
