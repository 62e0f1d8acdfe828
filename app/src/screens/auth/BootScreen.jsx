import { ActivityIndicator } from 'react-native';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { useText } from '../../hooks/useText';
import { colors } from '../../styles/tokens';
import Splash from './Splash';

const BootScreen = ({ error, onRetry }) => {
  const { t } = useText();
  return (
    <Splash>
      <Text variant="title" heading center>
        {t('auth.name')}
      </Text>
      {error ? (
        <>
          <Text center>{error.message}</Text>
          <Button title={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </Splash>
  );
};

export default BootScreen;
