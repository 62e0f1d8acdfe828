import Row from '../../../components/common/Row';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

const ChatRow = ({ unread }) => {
  const { t } = useText();
  return (
    <Row
      icon={unread ? 'message-badge-outline' : 'message-text-outline'}
      tone={unread ? 'waiting' : 'primary'}
      title={t('journey.chat')}
      subtitle={unread ? t('journey.unread', { number: unread }) : t('journey.chatHint')}
      onPress={() => openLink('rafiq://care-chat')}
    />
  );
};

export default ChatRow;
