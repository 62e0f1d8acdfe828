import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/tokens';
import Row from '../common/Row';

/** A row that is a switch as a whole. Other props are the Row's. */
const Toggle = ({ value, onChange, ...row }) => (
  <Row
    role="switch"
    aria-checked={Boolean(value)}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    }
    {...row}
  />
);

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
});

export default Toggle;
