import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed. Give it a `label` unless its text says what it does. */
const Press = ({ label, role = 'button', style, disabled, ...rest }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});

export default Press;
