import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, tones } from '../../styles/tokens';

const POINTING = /^(chevron|arrow)-(left|right)|^(send|logout|login|reply)\b/;

/** A Material Design icon, hidden from screen readers. Those that point are mirrored in Arabic. */
const Icon = ({ name, size = 22, color = 'label', style }) => {
  const { isRtl } = useText();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? tones[color].color}
      style={[isRtl && POINTING.test(name) && styles.mirrored, style]}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default memo(Icon);
