import { DAY } from '@rafiq/rules/common/calendar';
import { describeRange, describeValue } from '@rafiq/rules/vitals/describe';
import { formatValue } from '@rafiq/rules/vitals/kinds';
import { useEffect, useMemo, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors, radius, space } from '../../../styles/tokens';
import { layoutOf, nearestTo } from './layout';
import LeftToRight from './LeftToRight';
import Legend from './Legend';
import Plot from './Plot';
import { summaryOf } from './series';

const AXIS = 46;
const PAGE_AND_CARD = 4 * space.lg;
const TIP = 190;
const TIP_LINGERS = 3000;
const yes = () => true;

/** The middle of a daily bucket, which is on the same date in nearly every zone. */
const dayOf = at => new Date(at + DAY / 2);

const Tip = ({ point, unit, daily, width }) => {
  const { t, date } = useText();
  const { at, x, min, max, mean, min2, max2, mean2 } = point;
  const when = new Date(at);
  return (
    <View style={[styles.tipRoom, { start: Math.max(0, Math.min(width - TIP, x - TIP / 2)) }]}>
      <View style={styles.tip}>
        <Text variant="caption" color="onPrimary" center>
          {daily ? date(dayOf(at), 'day') : `${date(when, 'dayMonth')} · ${date(when, 'time')}`}
        </Text>
        <Text variant="strong" color="white" center>
          {describeValue({ value: mean, value2: mean2 }, unit, t)}
        </Text>
        {min < max && (
          <Text variant="caption" color="onPrimary" center>
            {describeRange({ low: min, high: max, low2: min2, high2: max2 }, unit, t)}
          </Text>
        )}
      </View>
    </View>
  );
};

function describeChart({ kind, series, usual, unit }, { from, to }, { t, date }) {
  const figures = Object.entries(summaryOf(series)).map(([name, values]) => [
    name,
    describeValue(values, unit, t),
  ]);
  return [
    t('health.chart.summary', {
      vital: t(`twin.vitals.${kind}`),
      from: date(new Date(from), 'dayMonth'),
      to: date(new Date(to), 'dayMonth'),
      ...Object.fromEntries(figures),
    }),
    usual && t('twin.alert.usual', { range: describeRange(usual, unit, t) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A series that is not empty, with the usual band and nearby thresholds. A touch reads a value. */
const VitalChart = ({ kind, series, usual, unit, age, height = 130 }) => {
  const text = useText();
  const [fullWidth, setFullWidth] = useState(() => Dimensions.get('window').width - PAGE_AND_CARD);
  const [{ at: touchedAt, lifted }, setTouch] = useState({});
  const width = fullWidth - AXIS;
  const layout = useMemo(
    () => layoutOf({ kind, series, usual, unit, width, height }),
    [kind, series, usual, unit, width, height],
  );
  const { y, from, to, points, ticks } = layout;
  const touched = points.find(({ at }) => at === touchedAt);
  const touch = ({ nativeEvent }) => setTouch({ at: nearestTo(points, nativeEvent.locationX).at });
  useEffect(() => {
    const timer = lifted && setTimeout(() => setTouch({}), TIP_LINGERS);
    return () => clearTimeout(timer);
  }, [lifted]);
  const short = to - from <= DAY;
  const times = short
    ? [from, (from + to) / 2, to]
    : [from + DAY / 2, (from + to) / 2, to - DAY / 2];

  return (
    <Stack gap="sm">
      <LeftToRight
        accessible
        role="img"
        aria-label={describeChart({ kind, series, usual, unit }, layout, text)}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setFullWidth(nativeEvent.layout.width)
        }
      >
        <Svg width={width} height={height}>
          <Plot kind={kind} age={age} usual={usual} layout={layout} width={width} />
          {touched && (
            <>
              <Line x1={touched.x} x2={touched.x} y1={0} y2={height} stroke={colors.heading} />
              <Circle
                cx={touched.x}
                cy={y(touched.mean)}
                r={5}
                fill={colors.card}
                stroke={colors.heading}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
        {ticks.map(value => (
          <Text
            key={value}
            variant="caption"
            color="muted"
            center
            allowFontScaling={false}
            style={[styles.tick, { top: y(value) - 9 }]}
          >
            {formatValue({ value }, unit)}
          </Text>
        ))}
        <Stack row justify="space-between" style={{ width }}>
          {times.map(time => (
            <Text key={time} variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {text.date(new Date(time), short ? 'time' : 'dayMonth')}
            </Text>
          ))}
        </Stack>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={yes}
          onResponderGrant={touch}
          onResponderMove={touch}
          onResponderRelease={() => setTouch(held => ({ ...held, lifted: true }))}
          onResponderTerminate={() => setTouch({})}
        />
        {touched && (
          <Tip
            point={touched}
            unit={unit}
            daily={series.bucketMinutes === 1440}
            width={fullWidth}
          />
        )}
      </LeftToRight>
      <Legend kind={kind} unit={unit} usual={usual} lines={layout.lines} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  tick: { position: 'absolute', end: 0, width: AXIS - 2, lineHeight: 18 },
  tipRoom: {
    position: 'absolute',
    bottom: '100%',
    width: TIP,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.heading,
  },
});

export default VitalChart;
