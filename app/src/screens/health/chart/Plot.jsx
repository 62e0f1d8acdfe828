import { memo } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../../styles/tokens';
import { severityOf } from '../shared/vitals';

export const INKS = {
  first: colors.primary,
  second: tones.info.color,
  usual: tones.done.tint,
  warn: colors.warning,
  urgent: colors.danger,
};

const stroke = (x, from, to) => `M${x.toFixed(1)},${from.toFixed(1)}V${(to - 0.01).toFixed(2)}`;

/** One quantity: each bucket's reach from lowest to highest, and a line through the means. */
const Track = ({ layout: { points, runs, y, slot }, suffix, ink }) => {
  const at = (point, name) => y(point[name + suffix]);
  const dotted = slot >= 9 ? points : runs.filter(run => run.length <= 3).flat();
  const round = { fill: 'none', stroke: ink, strokeLinecap: 'round', strokeLinejoin: 'round' };
  const line = run => run.map(point => `${point.x.toFixed(1)},${at(point, 'mean').toFixed(1)}`);
  return (
    <G>
      <Path
        {...round}
        d={points.map(point => stroke(point.x, at(point, 'min'), at(point, 'max'))).join('')}
        strokeWidth={Math.min(8, Math.max(1.5, slot * 0.6))}
        strokeOpacity={0.3}
      />
      <Path {...round} d={runs.map(run => `M${line(run).join('L')}`).join('')} strokeWidth={2} />
      <Path
        {...round}
        d={dotted.map(point => stroke(point.x, at(point, 'mean'), at(point, 'mean'))).join('')}
        strokeWidth={5.5}
      />
    </G>
  );
};

const Bars = ({ layout: { points, y, slot } }) => (
  <Path
    d={points.map(point => stroke(point.x, y(0), y(point.max))).join('')}
    stroke={INKS.first}
    strokeWidth={Math.min(22, slot * 0.65)}
  />
);

/** A dot on each bucket's lowest or highest reading where that crossed a threshold. */
const Crossings = ({ kind, age, layout: { points, y } }) => {
  const dots = { warn: '', urgent: '' };
  for (const { x, min, max, min2, max2 } of points) {
    for (const [value, value2] of [
      [min, min2],
      [max, max2],
    ]) {
      const severity = severityOf({ kind, value, value2 }, age);
      if (severity in dots) dots[severity] += stroke(x, y(value), y(value));
    }
  }
  return Object.entries(dots)
    .map(
      ([severity, d]) =>
        d && (
          <G key={severity}>
            <Path d={d} stroke={colors.card} strokeWidth={8} strokeLinecap="round" />
            <Path d={d} stroke={INKS[severity]} strokeWidth={6} strokeLinecap="round" />
          </G>
        ),
    )
    .filter(Boolean);
};

const Plot = ({ kind, age, usual, layout, width }) => {
  const { y, ticks, lines } = layout;
  const across = value => ({ x1: 0, x2: width, y1: y(value), y2: y(value) });
  const band = (low, high) =>
    high != null && <Rect y={y(high)} width={width} height={y(low) - y(high)} fill={INKS.usual} />;
  return (
    <G>
      {band(usual?.low, usual?.high)}
      {band(usual?.low2, usual?.high2)}
      <Path d={ticks.map(tick => `M0,${y(tick)}H${width}`).join('')} stroke={colors.border} />
      {lines.map(({ value, severity }) => (
        <Line key={value} {...across(value)} stroke={INKS[severity]} strokeDasharray="4 4" />
      ))}
      {kind === 'steps' ? (
        <Bars layout={layout} />
      ) : (
        <Track layout={layout} suffix="" ink={INKS.first} />
      )}
      {kind === 'bp' && <Track layout={layout} suffix="2" ink={INKS.second} />}
      <Crossings kind={kind} age={age} layout={layout} />
    </G>
  );
};

export default memo(Plot);
