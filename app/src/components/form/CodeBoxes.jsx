import { CODE_LENGTH } from '@rafiq/rules/auth/schemas';
import { foldDigits } from '@rafiq/rules/common/input';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, space } from '../../styles/tokens';
import Text from '../common/Text';

/** An SMS code: six boxes over one unseen input, left to right in both languages. */
const CodeBoxes = ({ label, value = '', invalid, onChange }) => {
  const { isRtl } = useText();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.line, isRtl && styles.reversed]}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            invalid && styles.invalid,
            focused && index === Math.min(value.length, CODE_LENGTH - 1) && styles.current,
          ]}
        >
          <Text variant="title" center maxFontSizeMultiplier={1.3}>
            {value[index]}
          </Text>
        </View>
      ))}
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={text => onChange(foldDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.unseen}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 56,
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  current: { borderWidth: 2, borderColor: colors.primary },
  // iOS passes touches through a view that is fully transparent.
  unseen: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, color: 'transparent' },
});

export default CodeBoxes;
