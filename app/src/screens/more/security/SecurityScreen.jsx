import { signOut } from '../../../api/account';
import { sendNow } from '../../../api/client';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import Toggle from '../../../components/form/Toggle';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../hooks/useText';
import { hasBiometrics, recogniseOwner } from '../../../services/biometrics';
import { usePreferences } from '../../../services/preferences';
import { toast } from '../../../services/toast';
import { confirmSignOut } from './confirmSignOut';

async function signOutEverywhere() {
  if (!(await confirmSignOut('everywhere'))) return;
  await sendNow('/auth/sign-out-others');
  await signOut();
}

const SecurityScreen = () => {
  const { t } = useText();
  const locked = usePreferences(state => state.biometricLock);
  const [changeLock] = useAction(async biometricLock => {
    if (biometricLock && !(await hasBiometrics())) return toast.warning(t('security.noSensor'));
    if (!biometricLock || (await recogniseOwner())) usePreferences.setState({ biometricLock });
  });
  return (
    <Screen title={t('security.title')}>
      <Toggle
        icon="fingerprint"
        title={t('security.lock')}
        subtitle={t('security.lockHint')}
        value={locked}
        onChange={changeLock}
      />
      <Card icon="lock-outline" title={t('security.onPhone')}>
        <Text>{t('security.onPhoneHint')}</Text>
      </Card>
      <Card icon="cellphone-remove" title={t('security.lost')}>
        <Text>{t('security.everywhereHint')}</Text>
        <Button kind="dangerTinted" title={t('security.everywhere')} onPress={signOutEverywhere} />
      </Card>
    </Screen>
  );
};

export default SecurityScreen;
