import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import Icon from '../common/Icon';
import Press from '../common/Press';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** One of a few `options`, each `{ value, label, icon, disabled }`, as bordered tiles. */
const Tiles = ({ label, options, value, onChange }) => {
  // Larger text leaves fewer tiles to a line.
  const flexBasis = `${Math.min(100, 30 * useWindowDimensions().fontScale)}%`;
  return (
    <Stack row wrap align="stretch" gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        const ink = chosen ? 'primary' : 'label';
        return (
          <Press
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { flexBasis }, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={24} color={ink} />}
            <Text variant="label" color={ink} center>
              {option.label}
            </Text>
          </Press>
        );
      })}
    </Stack>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: 10,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});

export default Tiles;
