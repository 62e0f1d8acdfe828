import { StatusBar, StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import { colors, radius, space } from '../../styles/tokens';
import Logo from './Logo';

/** A centred card under the logo, for the moments when the app itself cannot be shown. */
const Splash = ({ children }) => (
  <View style={styles.page}>
    <StatusBar barStyle="dark-content" />
    <View style={[styles.disc, styles.upper]} />
    <View style={[styles.disc, styles.lower]} />
    <Card style={styles.card}>
      <Logo />
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xxl,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  disc: { position: 'absolute', width: 260, height: 260, borderRadius: radius.pill },
  upper: { top: -80, end: -80, backgroundColor: colors.sky },
  lower: { bottom: -90, start: -90, backgroundColor: colors.onPrimary },
  card: { padding: space.xxl, borderRadius: radius.hero },
});

export default Splash;
