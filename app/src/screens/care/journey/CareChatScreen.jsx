import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { submit } from '../../../api/writes';
import ChatScreen from '../../../components/chat/ChatScreen';
import Thread from '../../../components/chat/Thread';
import { useThread } from '../../../components/chat/useThread';
import Notice from '../../../components/common/Notice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { reportCrash } from '../../../services/crashReports';

function useReadReceipt() {
  const { id, unread } = useThread('care').thread ?? {};
  const inView = useIsFocused();
  useEffect(() => {
    if (!unread || !inView) return;
    submit({
      kind: 'chatRead',
      path: `/threads/${id}/read`,
      refresh: ['/threads', '/home'],
      wait: false,
    }).catch(reportCrash);
  }, [id, unread, inView]);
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
