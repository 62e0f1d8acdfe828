import { LANGUAGES } from '@rafiq/rules/common/translations';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { chooseLanguage } from '../../api/account';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useText } from '../../hooks/useText';
import { fontOf, gradients, radius } from '../../styles/tokens';
import Backdrop from './Backdrop';

const LOOKS = {
  en: { icon: 'alphabet-latin', gradient: gradients.card },
  ar: { icon: 'abjad-arabic', gradient: gradients.booking },
};

const LanguageScreen = () => {
  const { t } = useText();
  const inBoth = (key, joint) => LANGUAGES.map(lng => t(key, { lng })).join(joint);
  return (
    <Backdrop title={inBoth('auth.name', ' · ')} hint={inBoth('auth.chooseLanguage', '\n')}>
      <Stack row align="stretch">
        {LANGUAGES.map(lng => (
          <Card key={lng} onPress={() => chooseLanguage(lng)} style={styles.choice}>
            <LinearGradient colors={LOOKS[lng].gradient} style={styles.tile}>
              <Icon name={LOOKS[lng].icon} size={34} color="white" />
            </LinearGradient>
            <Text variant="row" center style={lng === 'ar' && styles.arabic}>
              {t('common.languageName', { lng })}
            </Text>
          </Card>
        ))}
      </Stack>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  choice: { flex: 1, alignItems: 'center' },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  arabic: { ...fontOf('row', 'ar'), fontWeight: 'normal' },
});

export default LanguageScreen;
