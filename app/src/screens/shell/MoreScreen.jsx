import { chooseLanguage } from '../../api/account';
import Row from '../../components/common/Row';
import { useText } from '../../hooks/useText';
import SignOutButton from '../more/security/SignOutButton';
import Hub from './Hub';

const MoreScreen = () => {
  const { t, language } = useText();
  const other = language === 'ar' ? 'en' : 'ar';
  return (
    <Hub name="More" slot="more" groups={['help', 'discover', 'account']}>
      <Row
        icon="translate"
        title={t('common.languageName', { lng: other })}
        subtitle={t('common.switchLanguage')}
        onPress={() => chooseLanguage(other)}
      />
      <SignOutButton />
    </Hub>
  );
};

export default MoreScreen;
