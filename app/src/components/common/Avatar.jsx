import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens';
import Text from './Text';

const ARABIC = /^[\u0600-\u06ff]/;

/** Two Arabic letters would join into a word, so an Arabic name gets one. */
function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  return words
    .slice(0, ARABIC.test(words[0]) ? 1 : 2)
    .map(word => [...word.replace(/^Al-(?=.)/, '')][0])
    .join('')
    .toUpperCase();
}

const Avatar = ({ name, size = 45 }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
    <Text variant={size > 64 ? 'figure' : 'row'} color="white" center allowFontScaling={false}>
      {initialsOf(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
});

export default Avatar;
