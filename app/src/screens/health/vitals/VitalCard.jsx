import { leftToRight } from '@rafiq/rules/common/input';
import { describeRange } from '@rafiq/rules/vitals/describe';
import { formatValue } from '@rafiq/rules/vitals/kinds';
import { StyleSheet } from 'react-native';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconDisc from '../../../components/common/IconDisc';
import Pill from '../../../components/common/Pill';
import Press from '../../../components/common/Press';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import VitalChart from '../chart/VitalChart';
import { useUnits } from '../shared/useRecord';
import { SEVERITY_TONES, severityOf, VITAL_ICONS } from '../shared/vitals';

const Latest = ({ kind, latest, unit, age, pressable }) => {
  const { t, ago, date } = useText();
  const severity = latest && severityOf(latest, age);
  const when = at => (kind === 'steps' ? date(new Date(at), 'dayMonth') : ago(at));
  return (
    <Stack row>
      <IconDisc icon={VITAL_ICONS[kind]} square size={44} />
      <Stack row wrap grow gap="xs" justify="space-between">
        <Stack gap={0} style={styles.value}>
          <Text variant="label">{t(pressable ? `twin.vitals.${kind}` : 'health.latest')}</Text>
          {latest ? (
            <Stack row wrap align="baseline" gap={6}>
              <Text variant="title">{leftToRight(formatValue(latest, unit))}</Text>
              <Text variant="label">{t(`twin.units.${unit}`)}</Text>
            </Stack>
          ) : (
            <Text variant="strong">{t('health.noReadings')}</Text>
          )}
        </Stack>
        {latest && (
          <Stack gap={2} align="flex-end">
            {severity && (
              <Pill tone={SEVERITY_TONES[severity]} label={t(`twin.severities.${severity}`)} />
            )}
            <Text variant="caption" color="muted">
              {latest.writeId ? t('unsent.notSent') : when(latest.at)}
            </Text>
          </Stack>
        )}
      </Stack>
      {pressable && <Icon name="chevron-right" color="muted" />}
    </Stack>
  );
};

/** A vital's latest reading, chart and usual range. With `onPress` its head opens the detail. */
const VitalCard = ({ vital, age, height, onPress, children }) => {
  const { t } = useText();
  const { kind, latest, usual, series, daysToLearn } = vital;
  const unit = useUnits()(kind);
  const head = <Latest {...{ kind, latest, unit, age }} pressable={Boolean(onPress)} />;
  const atRest = kind === 'hr' ? 'AtRest' : '';
  return (
    <Card>
      {onPress ? <Press onPress={onPress}>{head}</Press> : head}
      {series.items.length > 0 && <VitalChart {...{ kind, series, usual, unit, age, height }} />}
      {latest && (
        <Text variant="small">
          {!series.items.length && `${t('health.noneInRange')} `}
          {usual
            ? t(`health.usual${atRest}`, { range: describeRange(usual, unit, t) })
            : t(`health.learning${atRest}`, { days: t('health.days', { count: daysToLearn }) })}
        </Text>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});

export default VitalCard;
