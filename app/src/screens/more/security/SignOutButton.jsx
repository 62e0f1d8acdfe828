import { signOut } from '../../../api/account';
import Button from '../../../components/common/Button';
import { useText } from '../../../hooks/useText';
import { confirmSignOut } from './confirmSignOut';

const SignOutButton = () => {
  const { t } = useText();
  const press = async () => (await confirmSignOut('signOut')) && signOut();
  return <Button kind="dangerTinted" icon="logout" title={t('security.signOut')} onPress={press} />;
};

export default SignOutButton;
