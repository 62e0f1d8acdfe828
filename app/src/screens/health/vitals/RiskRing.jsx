import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors } from '../../../styles/tokens';
import { bandName, bandOf } from '../shared/vitals';

const SIZE = 88;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 39, strokeWidth: 8, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

/** The risk score in a ring, beside its band and trend. It is drawn on a HeroCard. */
const RiskRing = ({ twin, trailing }) => {
  const { score, trend, compared } = twin.risk;
  const band = bandOf(twin);
  const { t, date } = useText();
  return (
    <Stack row gap="lg">
      <View accessible role="img" aria-label={t('risk.outOf', { score })} style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={styles.drawing}>
          <Circle {...RING} stroke={colors.ghost} />
          {score > 0 && (
            <Circle
              {...RING}
              stroke={colors.white}
              strokeLinecap="round"
              strokeDasharray={`${(AROUND * score) / 100} ${AROUND}`}
            />
          )}
        </Svg>
        <Text variant="figure" color="white" allowFontScaling={false}>
          {score}
        </Text>
      </View>
      <Stack grow gap={0}>
        <Text variant="overline" color="onPrimary">
          {t('risk.title')}
        </Text>
        <Text variant="title" color="white" maxFontSizeMultiplier={1.4}>
          {bandName(band, t)}
        </Text>
        <Text variant="small" color="onPrimary">
          {band === 'unknown'
            ? t('risk.ageOnly')
            : trend
              ? t(`risk.trend.${trend}`, { ...compared, date: date(compared.date, 'dayMonth') })
              : t('risk.outOf', { score })}
        </Text>
      </Stack>
      {trailing}
    </Stack>
  );
};

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default RiskRing;
