import { Text as NativeText } from 'react-native';
import { useText } from '../../hooks/useText';
import { sharedStyle } from '../../styles/sharedStyle';
import { colors, fontOf, tones, type } from '../../styles/tokens';

const look = sharedStyle((variant, language, color, center) => ({
  ...fontOf(variant, language),
  color: colors[color] ?? tones[color].color,
  textAlign: center ? 'center' : 'start',
}));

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
      maxFontSizeMultiplier={variant === 'figure' ? 1.25 : 2}
      style={[look(variant, language, color, center), style]}
      {...rest}
    />
  );
};

export default Text;
