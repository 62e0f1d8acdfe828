import { Platform, StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';

/** Fills its parent and lays it out in the language's direction. The root and each Modal need one. */
const Directed = ({ style, children }) => {
  const { isRtl, language } = useText();
  const direction = isRtl ? 'rtl' : 'ltr';
  const onWeb = Platform.OS === 'web';
  return (
    <View
      {...(onWeb && { dir: direction, lang: language })}
      style={[styles.fill, !onWeb && { direction }, style]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Directed;
