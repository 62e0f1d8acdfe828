import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/tokens';
import Screen from '../common/Screen';

/** A page that a conversation fills, with its composer clear of the home bar. */
const ChatScreen = ({ title, children }) => (
  <Screen title={title} switcher scroll={false}>
    {children}
    <View style={{ height: useSafeAreaInsets().bottom, backgroundColor: colors.card }} />
  </Screen>
);

export default ChatScreen;
