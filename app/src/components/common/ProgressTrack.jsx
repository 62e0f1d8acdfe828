import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../styles/tokens';
import Stack from './Stack';
import Text from './Text';

const percentOf = share => Math.min(100, Math.max(0, share * 100));

/** A `label` and its `value` over a track filled to `share` (0 to 1), then paler for `pending`. */
const ProgressTrack = ({ label, value, share, pending = 0, tone = 'primary' }) => (
  <Stack gap={6}>
    <Stack row wrap justify="space-between" gap="xs">
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Stack>
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(share))}
      style={styles.track}
    >
      <View style={{ width: `${percentOf(share)}%`, backgroundColor: tones[tone].color }} />
      <View style={[styles.pending, { width: `${percentOf(pending)}%` }]} />
    </View>
  </Stack>
);

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  track: {
    height: 7,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  pending: { backgroundColor: colors.primarySoft },
});

export default ProgressTrack;
