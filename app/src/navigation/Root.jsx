import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { boot } from '../api/account';
import { useSession } from '../api/session';
import Lazy from '../components/common/Lazy';
import BootScreen from '../screens/auth/BootScreen';
import LanguageScreen from '../screens/auth/LanguageScreen';
import LockGate from '../screens/more/security/LockGate';
import { usePreferences } from '../services/preferences';
import SignedIn from './SignedIn';

const loadSignIn = () => import('../screens/auth/SignInScreen');

const Root = () => {
  const ready = useSession(state => state.ready);
  const userId = useSession(state => state.userId);
  const language = usePreferences(state => state.language);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    boot().catch(showBoundary);
  }, [showBoundary]);

  if (!ready) return <BootScreen />;
  if (!language) return <LanguageScreen />;
  if (!userId) return <Lazy load={loadSignIn} />;
  return (
    <LockGate key={userId}>
      <SignedIn />
    </LockGate>
  );
};

export default Root;
