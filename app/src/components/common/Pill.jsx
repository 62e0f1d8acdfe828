import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../styles/tokens';
import Icon from './Icon';
import Text from './Text';

const Pill = ({ label, tone = 'primary', icon, style }) => (
  <View style={[styles.line, style]}>
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

export default Pill;
