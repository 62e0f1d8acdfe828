import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/tokens';
import Icon from './Icon';

const IconDisc = ({ icon, tone = 'primary', size = 40, square }) => (
  <View
    style={[
      styles.disc,
      { width: size, height: size, borderRadius: size * (square ? 0.3 : 0.5) },
      { backgroundColor: tones[tone].tint },
    ]}
  >
    <Icon name={icon} size={size * 0.54} color={tone} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});

export default IconDisc;
