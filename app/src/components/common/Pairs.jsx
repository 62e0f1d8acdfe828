import { StyleSheet } from 'react-native';
import Stack from './Stack';
import Text from './Text';

/** Label-over-value pairs, two to a line unless `wide`. Those without a value are left out. */
const Pairs = ({ items, onDark }) => (
  <Stack row wrap align="flex-start">
    {items
      .filter(item => item && item.value != null && item.value !== '')
      .map(({ label, value, wide }) => (
        <Stack key={label} gap={0} accessible style={wide ? styles.wide : styles.half}>
          <Text variant="caption" color={onDark ? 'onPrimary' : 'muted'}>
            {label}
          </Text>
          <Text variant="strong" color={onDark ? 'white' : 'heading'}>
            {value}
          </Text>
        </Stack>
      ))}
  </Stack>
);

const styles = StyleSheet.create({
  half: { minWidth: '47%', maxWidth: '100%' },
  wide: { flexBasis: '100%' },
});

export default Pairs;
