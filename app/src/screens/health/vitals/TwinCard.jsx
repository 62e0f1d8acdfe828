import { DAY } from '@rafiq/rules/common/calendar';
import { describeAlert, describeValue } from '@rafiq/rules/vitals/describe';
import { ADULT_AGE } from '@rafiq/rules/members/cover';
import { useNow } from '../../../api/clock';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { useUnits } from '../shared/useRecord';
import { VITAL_ICONS } from '../shared/vitals';

const FRESH_PULSE = 2 * DAY;

/** What can truthfully be said of the illness signal while there is none. */
function watchState({ known, vitals }, now) {
  const pulses = known.filter(({ kind }) => kind === 'hr');
  if (!pulses.length) return 'none';
  if (!pulses.some(({ at }) => now - at <= FRESH_PULSE)) return 'stale';
  return vitals.find(({ kind }) => kind === 'hr').usual ? 'quiet' : 'learning';
}

/** The forecast's row, only while the reading behind it is fresh. */
export function useForecastRow({ forecast }) {
  const { t } = useText();
  const unit = useUnits()('glucose');
  const now = useNow();
  if (!forecast || now > new Date(forecast.freshUntil)) return null;
  const { value, in30, lowSoon } = forecast;
  const way = Math.abs(in30 - value) < 0.5 ? 'neutral' : in30 > value ? 'up' : 'down';
  return {
    icon: `trending-${way}`,
    tone: lowSoon ? 'waiting' : 'primary',
    title: t(lowSoon ? 'twin.alerts.glucose_low_soon.title' : 'insight.forecast'),
    subtitle: t('insight.forecastValue', { value: describeValue({ value: in30 }, unit, t) }),
  };
}

export const pressureRow = ({ homePressure }, t) =>
  homePressure && {
    icon: VITAL_ICONS.bp,
    title: t('insight.pressure', { value: describeValue(homePressure, 'mmHg', t) }),
    subtitle: t('insight.pressureOver', { readings: t('health.readings', homePressure) }),
  };

/** What the twin makes of the readings, each line leading to its vital. */
const TwinCard = ({ twin, age }) => {
  const { t, ago } = useText();
  const unitOf = useUnits();
  const now = useNow();
  const illness = twin.signals.find(({ kind }) => kind === 'illness');
  const watch = watchState(twin, now);
  const rows = [
    [
      watch === 'none' ? 'devices' : 'vitals/hr',
      age >= ADULT_AGE && {
        icon: 'radar',
        tone: illness ? 'waiting' : watch === 'quiet' ? 'primary' : 'neutral',
        title: t('insight.watch.title'),
        subtitle: illness ? describeAlert(illness, t).title : t(`insight.watch.${watch}`),
      },
    ],
    ['vitals/glucose', useForecastRow(twin)],
    [
      'vitals/glucose',
      twin.glucose && {
        icon: VITAL_ICONS.glucose,
        title: t('insight.inRange', { percent: Math.round(twin.glucose.inRange) }),
        subtitle: t('insight.sensorAverage', {
          value: describeValue({ value: twin.glucose.mean }, unitOf('glucose'), t),
          days: t('health.days', { count: twin.glucose.days }),
        }),
      },
    ],
    ['vitals/bp', pressureRow(twin, t)],
  ].filter(([, row]) => row);
  const heard = twin.lastDeviceAt
    ? t('insight.heard', { when: ago(twin.lastDeviceAt) })
    : t('insight.neverHeard');
  return (
    <Card title={t('insight.title')} icon="account-heart-outline">
      {rows.map(([path, row]) => (
        <Row key={row.icon} bare {...row} onPress={() => openLink(`rafiq://${path}`)} />
      ))}
      <Text variant="small">{`${heard} ${t('insight.notLive')}`}</Text>
    </Card>
  );
};

export default TwinCard;
