import { StyleSheet } from 'react-native';
import { colors, radius, space, TARGET } from '../../styles/tokens';
import Icon from './Icon';
import Press from './Press';
import Stack from './Stack';
import Text from './Text';

/** One of several `options`, each `{ value, label, icon }`, wrapping onto more lines. */
const Chips = ({ label, options, value, onChange }) => (
  <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
    {options.map(option => {
      const chosen = option.value === value;
      const ink = chosen ? 'white' : 'label';
      return (
        <Press
          key={String(option.value)}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.chip, chosen && styles.chosen]}
        >
          {option.icon && <Icon name={option.icon} size={16} color={ink} />}
          <Text variant="label" color={ink} style={styles.label}>
            {option.label}
          </Text>
        </Press>
      );
    })}
  </Stack>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});

export default Chips;
