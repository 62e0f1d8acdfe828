import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { openLink } from '../../navigation/links';
import { colors, shadows, space, tones } from '../../styles/tokens';
import IconDisc from './IconDisc';
import { TONE_ICONS } from './Notice';
import Stack from './Stack';
import Text from './Text';

function layout({ isVisible, hide, props: { tone, title, message, link, onPress } }) {
  if (!isVisible) return null;
  const open = onPress ?? (link && (() => openLink(link)));
  const press = () => {
    hide();
    if (open) open();
  };
  return (
    <View role="alert" style={styles.inset}>
      <Pressable role="button" onPress={press} style={styles.toast}>
        <IconDisc icon={TONE_ICONS[tone]} tone={tone} size={36} />
        <Stack grow gap={0}>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {Boolean(message) && <Text variant="small">{message}</Text>}
        </Stack>
        <View style={[styles.accent, { backgroundColor: tones[tone].color }]} />
      </Pressable>
    </View>
  );
}

const CONFIG = { rafiq: layout };

/** Toasts stand below the header, so that they never cover its buttons. */
const ToastHost = () => <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 68} />;

const styles = StyleSheet.create({
  inset: { alignSelf: 'stretch', paddingHorizontal: space.md },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
  accent: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});

export default ToastHost;
