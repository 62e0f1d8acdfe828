import { useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const useNativeDriver = Platform.OS !== 'web';

/** Anything that can be pressed. Give it a `label` unless its text says what it does. */
const Press = ({ label, role = 'button', style, disabled, ...rest }) => {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = toValue => () =>
    Animated.spring(scale, { toValue, speed: 50, useNativeDriver }).start();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={springTo(0.97)}
      onPressOut={springTo(1)}
      style={[style, { opacity: disabled ? 0.5 : 1, transform: [{ scale }] }]}
      {...rest}
    />
  );
};

export default Press;
