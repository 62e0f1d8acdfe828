import { useState } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/common/Icon';
import Lazy from '../../components/common/Lazy';
import Press from '../../components/common/Press';
import { useText } from '../../hooks/useText';
import { gradients, radius, shadows, space, TAB_BAR_HEIGHT } from '../../styles/tokens';

const SIZE = 56;
const loadCard = () => import('./CompanionCard');

const CompanionButton = () => {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + space.lg;
  return (
    <>
      <Press
        label={t('assistant.title')}
        onPress={() => setOpen(true)}
        style={[styles.button, { bottom }]}
      >
        <LinearGradient colors={gradients.assistantButton} style={styles.face}>
          <Icon name="creation" size={28} color="white" />
        </LinearGradient>
      </Press>
      {open && <Lazy load={loadCard} bottom={bottom} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: { ...shadows.floating, position: 'absolute', end: space.lg, borderRadius: radius.pill },
  face: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default CompanionButton;
