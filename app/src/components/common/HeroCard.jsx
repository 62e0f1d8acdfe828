import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { colors, gradients, radius, space } from '../../styles/tokens';

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

/** The wallet card: a gradient with two faint discs, for white text. */
const HeroCard = ({ gradient = 'card', style, children }) => (
  <LinearGradient colors={gradients[gradient]} start={FROM} end={TO} style={[styles.card, style]}>
    <View style={[styles.disc, styles.upper]} />
    <View style={[styles.disc, styles.lower]} />
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: space.xl, gap: space.lg, overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.faint },
  upper: { width: 190, height: 190, top: -70, end: -50 },
  lower: { width: 150, height: 150, bottom: -70, start: -40 },
});

export default HeroCard;
