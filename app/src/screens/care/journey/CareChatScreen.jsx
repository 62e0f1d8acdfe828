import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { sendNow } from '../../../api/client';
import { refresh } from '../../../api/queries';
import ChatScreen from '../../../components/chat/ChatScreen';
import Thread from '../../../components/chat/Thread';
import { useThread } from '../../../components/chat/useThread';
import Notice from '../../../components/common/Notice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';

const leaveUnread = () => {};

/** Not worth queueing: if it fails, the badge stays until the chat is next open and online. */
function useReadReceipt() {
  const { thread, query } = useThread('care');
  const { id, unread } = thread ?? {};
  const inView = useIsFocused();
  useEffect(() => {
    if (!unread || !inView) return;
    sendNow(`/threads/${id}/read`).then(() => refresh(['/threads', '/home']), leaveUnread);
  }, [id, unread, inView, query.dataUpdatedAt]);
}

const CareChatScreen = () => {
  const { t } = useText();
  const { member, insurer } = useFamily();
  useReadReceipt();
  return (
    <ChatScreen title={t('journey.chat')}>
      <Thread
        kind="care"
        intro={() => (
          <Notice message={t('journey.chatIntro', { number: insurer.emergencyNumber })} />
        )}
        placeholder={t('journey.write')}
        barred={member.readOnly && <ReadOnlyNotice member={member} />}
      />
    </ChatScreen>
  );
};

export default CareChatScreen;
