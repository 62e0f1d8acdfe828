import ChatScreen from '../../components/chat/ChatScreen';
import { useText } from '../../hooks/useText';
import CompanionThread from './CompanionThread';

const AssistantScreen = () => (
  <ChatScreen title={useText().t('assistant.title')}>
    <CompanionThread />
  </ChatScreen>
);

export default AssistantScreen;
