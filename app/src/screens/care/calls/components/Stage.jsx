import { StyleSheet, View } from 'react-native';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { colors, radius, space } from '../../../../styles/tokens';

/** The dark panel of a call that is not on: a disc holding `badge`, a status, and what to do. */
const Stage = ({ badge, title, message, children }) => (
  <Stack gap="lg" style={styles.stage}>
    <View aria-hidden style={styles.disc}>
      {badge}
    </View>
    <Stack gap="xs" aria-live="polite">
      <Text variant="section" color="white" center>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="callStatus" center>
          {message}
        </Text>
      )}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  stage: { padding: space.xxl, borderRadius: radius.hero, backgroundColor: colors.call },
  disc: {
    width: 110,
    height: 110,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tabActive,
  },
});

export default Stage;
