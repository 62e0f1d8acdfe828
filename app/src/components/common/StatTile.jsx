import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/tokens';
import Card from './Card';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** One of a line of small figures. */
const StatTile = ({ icon, tone, value, label, onPress }) => (
  <Card onPress={onPress} style={styles.tile}>
    <IconDisc icon={icon} tone={tone} size={34} square />
    <Stack gap={0}>
      <Text variant="section">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.row,
  },
});

export default StatTile;
