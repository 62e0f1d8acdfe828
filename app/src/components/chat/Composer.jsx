import { MAX_MESSAGE_LENGTH } from '@rafiq/rules/chat/schemas';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { colors, fontOf, radius, space, TARGET } from '../../styles/tokens';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';

/** What was typed and not sent, by thread, so that closing a conversation loses nothing. */
const drafts = new Map();

const Composer = ({ threadId, placeholder, onSend }) => {
  const { t, language, isRtl } = useText();
  const [text, setText] = useState(drafts.get(threadId) ?? '');
  const { lineHeight, ...font } = fontOf('body', language);
  const type = typed => {
    drafts.set(threadId, typed);
    setText(typed);
  };
  const [send] = useAction(async () => {
    if (!text.trim()) return;
    type('');
    await onSend(text.trim()).catch(error => {
      type(text + drafts.get(threadId));
      throw error;
    });
  });

  return (
    <Stack row gap="sm" style={styles.bar}>
      <TextInput
        aria-label={t('chat.message')}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={2}
        enterKeyHint="send"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={type}
        onSubmitEditing={send}
        style={[styles.input, font, { textAlign: isRtl ? 'right' : 'left' }]}
      />
      <IconButton
        icon="send"
        color="white"
        label={t('chat.send')}
        disabled={!text.trim()}
        onPress={send}
        style={styles.send}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: {
    padding: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    color: colors.heading,
  },
  send: { backgroundColor: colors.primary },
});

export default Composer;
