import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { colors, gradients, radius, space } from '../../styles/tokens';
import Logo from './Logo';

/** The dark ground and white panel of the screens before sign-in. */
const Backdrop = ({ title, hint, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradients.signIn} style={styles.ground}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.disc, styles.indigo]} />
      <View style={[styles.disc, styles.emerald]} />
      <KeyboardAvoidingView behavior="padding" style={styles.ground}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.page,
            { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
          ]}
        >
          <Stack gap="lg" style={styles.panel}>
            <Logo />
            <Stack gap="xs">
              <Text variant="title" heading center>
                {title}
              </Text>
              <Text color="label" center>
                {hint}
              </Text>
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden' },
  disc: { position: 'absolute', width: 300, height: 300, borderRadius: radius.pill, opacity: 0.35 },
  indigo: { top: -70, start: -90, backgroundColor: colors.indigoGlow },
  emerald: { bottom: -80, end: -100, backgroundColor: colors.emeraldGlow },
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  panel: { padding: space.xxl, borderRadius: 40, backgroundColor: colors.page },
});

export default Backdrop;
