import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { useText } from '../../hooks/useText';
import Splash from './Splash';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useText();
  return (
    <Splash>
      <Text variant="section" heading center>
        {t('auth.crashed')}
      </Text>
      <Text center>{t('auth.crashedHint')}</Text>
      <Button title={t('auth.reopen')} onPress={resetErrorBoundary} />
    </Splash>
  );
};

export default CrashScreen;
