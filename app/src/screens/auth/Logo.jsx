import { Image, StyleSheet } from 'react-native';
import logo from '../../image/logo.png';

const Logo = () => <Image aria-hidden source={logo} style={styles.logo} />;

const styles = StyleSheet.create({
  logo: { width: 76, height: 76, borderRadius: 38, alignSelf: 'center' },
});

export default Logo;
