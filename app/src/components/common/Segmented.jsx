import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, TARGET } from '../../styles/tokens';
import Press from './Press';
import Text from './Text';

/** One of two to four `options`, each `{ value, label }`. */
const Segmented = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const chosen = option.value === value;
      return (
        <Press
          key={option.value}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.segment, chosen && styles.chosen]}
        >
          <Text variant="label" color={chosen ? 'primary' : 'label'} center>
            {option.label}
          </Text>
        </Press>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control + 3,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  chosen: { ...shadows.header, backgroundColor: colors.card },
});

export default Segmented;
