import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { signOut } from '../../../api/account';
import { useSession } from '../../../api/session';
import Button from '../../../components/common/Button';
import Directed from '../../../components/common/Directed';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { recogniseOwner } from '../../../services/biometrics';
import { usePreferences } from '../../../services/preferences';
import TopLayer from '../../../services/TopLayer';
import Splash from '../../auth/Splash';

const LOCK_AFTER = 60_000;

const lockIsOn = () => usePreferences.getState().biometricLock;

const LockScreen = ({ onUnlock }) => {
  const { t } = useText();
  const unlock = useCallback(async () => (await recogniseOwner()) && onUnlock(), [onUnlock]);
  useEffect(() => {
    unlock();
  }, [unlock]);
  return (
    <Splash>
      <Text variant="section" heading center>
        {t('security.locked')}
      </Text>
      <Button icon="fingerprint" title={t('security.unlock')} onPress={unlock} />
      <Button
        kind="plain"
        small
        title={t('security.useCode')}
        onPress={() => signOut({ keepData: true })}
      />
    </Splash>
  );
};

/** With biometric unlock on, asks for it at start and after a minute in the background. */
const LockGate = ({ children }) => {
  const [state, setState] = useState(() =>
    lockIsOn() && !useSession.getState().codeEntered ? 'closed' : 'open',
  );
  const open = useCallback(() => setState('open'), []);
  useEffect(() => {
    let leftAt;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') leftAt ??= Date.now();
      if (appState !== 'active') return;
      // A clock that was set back must not keep the app open.
      if (lockIsOn() && Math.abs(Date.now() - leftAt) >= LOCK_AFTER) {
        setState(before => (before === 'open' ? 'covered' : before));
      }
      leftAt = undefined;
    });
    return () => subscription.remove();
  }, []);

  if (state === 'closed') return <LockScreen onUnlock={open} />;
  return (
    <>
      {children}
      {state === 'covered' && (
        <TopLayer>
          <Directed>
            <LockScreen onUnlock={open} />
          </Directed>
        </TopLayer>
      )}
    </>
  );
};

export default LockGate;
