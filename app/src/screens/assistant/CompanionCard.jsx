import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { followLink } from '../../components/chat/followLink';
import Directed from '../../components/common/Directed';
import Icon from '../../components/common/Icon';
import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';
import { colors, gradients, radius, shadows, space } from '../../styles/tokens';
import CompanionThread from './CompanionThread';

const HEIGHT = 480;
const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 0 };

/** The conversation as a card that floats `bottom` above the screen's edge, and shrinks for the keyboard. */
const CompanionCard = ({ bottom, onClose }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const { top } = useSafeAreaInsets();
  const leaveFor = url => {
    onClose();
    return followLink(url);
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('assistant.title')}
      onRequestClose={onClose}
    >
      <Directed style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.room, { paddingTop: top + space.sm }]}
        >
          <View style={styles.card}>
            <LinearGradient
              colors={gradients.assistantHeader}
              start={FROM}
              end={TO}
              style={styles.header}
            >
              <Icon name="creation" size={26} color="white" />
              <Stack grow gap={0}>
                <Text variant="row" color="white" heading maxFontSizeMultiplier={1.4}>
                  {t('assistant.title')}
                </Text>
                <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {t('assistant.about', { name: local(member, 'fullName') })}
                </Text>
              </Stack>
              <Stack row gap={0}>
                <IconButton
                  icon="arrow-expand"
                  color="white"
                  label={t('assistant.enlarge')}
                  onPress={() => leaveFor('rafiq://assistant')}
                />
                <IconButton
                  icon="close"
                  color="white"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Stack>
            </LinearGradient>
            <OfflineBanner />
            <CompanionThread onLink={leaveFor} />
          </View>
          <View style={[styles.below, { flexBasis: bottom }]} />
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  room: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  card: {
    ...shadows.floating,
    flexBasis: HEIGHT,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingStart: space.lg,
  },
  // This gap gives way before the card does.
  below: { flexShrink: 100, minHeight: space.sm, pointerEvents: 'none' },
});

export default CompanionCard;
