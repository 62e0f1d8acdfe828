import { Text as NativeText, StyleSheet } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, fontOf, tones, type } from '../../styles/tokens';

/** `variant` names a step of the type scale, and `color` one of `colors` or `tones`. */
const Text = ({
  variant = 'body',
  color = type[variant].color,
  center,
  heading,
  style,
  ...rest
}) => {
  const { language } = useText();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        fontOf(variant, language),
        { color: colors[color] ?? tones[color].color },
        center ? styles.center : styles.start,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
});

export default Text;
