import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, fontOf, radius, space } from '../../styles/tokens';
import Icon from '../common/Icon';

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
});

/** A bare text box. `ltr` keeps a number's order in Arabic; `as` swaps in a masked input. */
const Input = ({
  as: Box = TextInput,
  label,
  icon,
  trailing,
  invalid,
  ltr,
  onBlur,
  onFocus,
  ...rest
}) => {
  const { language, isRtl } = useText();
  const [focused, setFocused] = useState(false);
  // A line height misplaces the text of a one-line input on iOS.
  const { lineHeight, ...font } = fontOf('body', language);
  return (
    <View style={[boxStyles.box, focused && boxStyles.focused, invalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} color={focused ? 'primary' : 'muted'} />}
      <Box
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          font,
          // A text box aligns by the screen's sides, not by its direction.
          { textAlign: isRtl ? 'right' : 'left' },
          ltr && styles.ltr,
          rest.multiline && styles.multiline,
        ]}
        {...rest}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  ltr: { writingDirection: 'ltr' },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
});

export default Input;
