import { understand } from '@rafiq/rules/assistant/understand';
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { space } from '../../styles/tokens';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Loaded from '../common/Loaded';
import Stack from '../common/Stack';
import Text from '../common/Text';
import UnsentCard from '../common/UnsentCard';
import Bubble from './Bubble';
import Composer from './Composer';
import EmergencyNotice from './EmergencyNotice';
import { followLink } from './followLink';
import { useConversation } from './useConversation';

/** How much of the message before the newest stays in view above it. */
const CONTEXT = 72;

/** Shows the newest message from its first line, since a long answer leads with what matters. */
function useNewestInView(newestId) {
  const scroller = useRef();
  const newest = useRef({});
  const show = () =>
    requestAnimationFrame(() =>
      scroller.current?.scrollTo({
        y: Math.max(0, (newest.current.y ?? 0) - CONTEXT),
        animated: false,
      }),
    );
  const onNewestLayout = ({ nativeEvent: { layout } }) => {
    const isNew = newest.current.id !== newestId;
    newest.current = { id: newestId, y: layout.y };
    if (isNew) show();
  };
  return { scroller, show, onNewestLayout };
}

/** A thread's messages after `intro(send)`, over its composer or, in its place, `barred`. */
const Conversation = ({ thread, intro, placeholder, barred, onLink = followLink }) => {
  const { t, date } = useText();
  const { query, messages, send, isSending } = useConversation(thread);
  const newest = messages.at(-1);
  const { scroller, show, onNewestLayout } = useNewestInView(newest?.id);
  const awaitsCompanion = thread.kind === 'ai' && isSending;
  // A message that waits for a connection or for the care team is checked here, on the phone.
  const unanswered = newest?.senderRole === 'member' && !awaitsCompanion ? newest.body : '';
  const isEmergency = useMemo(
    () => unanswered !== '' && understand(unanswered).isEmergency,
    [unanswered],
  );
  const dayOf = message => message?.sentAt && date(message.sentAt, 'day');

  return (
    <>
      <ScrollView
        ref={scroller}
        role="log"
        tabIndex={0}
        onLayout={show}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {query.hasNextPage ? (
          <Button small kind="plain" title={t('chat.earlier')} onPress={query.fetchNextPage} />
        ) : (
          intro(send)
        )}
        {query.error?.status !== 0 && (
          <Loaded query={query} rows={2}>
            {() => null}
          </Loaded>
        )}
        {messages.map((message, index) => (
          <Stack
            key={message.id}
            gap="sm"
            onLayout={message === newest ? onNewestLayout : undefined}
          >
            {dayOf(message) && dayOf(message) !== dayOf(messages[index - 1]) && (
              <Text variant="caption" center>
                {dayOf(message)}
              </Text>
            )}
            {message.write?.refusal ? (
              <UnsentCard write={message.write} subtitle={message.body} />
            ) : (
              <Bubble message={message} onLink={onLink} />
            )}
          </Stack>
        ))}
        {awaitsCompanion && (
          <View accessible role="progressbar" aria-label={t('chat.waiting')}>
            <Icon name="dots-horizontal" size={36} color="primary" />
          </View>
        )}
        {isEmergency && (
          <View onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
            <EmergencyNotice onLink={onLink} />
          </View>
        )}
      </ScrollView>
      {barred ? (
        <View style={styles.content}>{barred}</View>
      ) : (
        <Composer threadId={thread.id} placeholder={placeholder} onSend={send} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: space.md, gap: space.sm },
});

export default Conversation;
