import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../hooks/useText';
import { colors, radius, space } from '../../styles/tokens';
import Directed from './Directed';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

/** A panel over the bottom of the screen. It is open for as long as it is drawn. */
const Sheet = ({ title, onClose, frame: Frame = Modal, children }) => {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  return (
    <Frame
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.outside, { minHeight: insets.top + space.xxl }]}
          />
          <Stack
            gap={0}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <Stack row style={styles.head}>
              <Text variant="section" heading style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Stack>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </Stack>
        </KeyboardAvoidingView>
      </Directed>
    </Frame>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  room: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  head: { paddingTop: space.lg, paddingStart: space.xl, paddingEnd: space.md },
  title: { flex: 1 },
  content: { padding: space.xl, paddingTop: space.sm, gap: space.md },
});

export default Sheet;
