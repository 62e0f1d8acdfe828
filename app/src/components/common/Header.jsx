import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';
import { colors, shadows, space } from '../../styles/tokens';
import IconButton from './IconButton';
import PersonSwitcher from './PersonSwitcher';
import Stack from './Stack';
import Text from './Text';

const Header = ({ title, subtitle, switcher, actions, inTabs }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const below = subtitle ?? (switcher && local(member, 'fullName'));
  return (
    <Stack
      row
      gap="xs"
      style={[styles.bar, !inTabs && styles.withBack, { paddingTop: insets.top }]}
    >
      {!inTabs && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Stack grow gap={0} justify="center" style={styles.titles}>
        <Text variant="section" heading numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {Boolean(below) && (
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {below}
          </Text>
        )}
      </Stack>
      {actions}
      {switcher && <PersonSwitcher />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: { ...shadows.header, zIndex: 1, paddingHorizontal: space.lg, backgroundColor: colors.card },
  withBack: { paddingStart: space.xs },
  titles: { minHeight: 62, paddingVertical: space.xs },
});

export default Header;
