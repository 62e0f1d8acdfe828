import { codeRequestSchema } from '@rafiq/rules/auth/schemas';
import { useState } from 'react';
import { chooseLanguage, requestCode, signIn } from '../../api/account';
import { useSession } from '../../api/session';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import CodeForm from '../../components/form/CodeForm';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useText } from '../../hooks/useText';
import Backdrop from './Backdrop';

const SignInScreen = () => {
  const { t, language } = useText();
  const expired = useSession(state => state.expired);
  const [identifier, setIdentifier] = useState();
  const form = useAppForm({ schema: codeRequestSchema, defaultValues: { identifier: '' } });
  const other = language === 'ar' ? 'en' : 'ar';

  async function ask(_, parsed) {
    await requestCode(parsed.identifier);
    setIdentifier(parsed.identifier);
  }

  if (identifier) {
    return (
      <Backdrop title={t('auth.codeTitle')} hint={t('auth.codeHint')}>
        <CodeForm
          action={t('auth.signIn')}
          onCode={code => signIn({ identifier, code })}
          onResend={() => requestCode(identifier)}
        />
        <Button kind="plain" small title={t('auth.otherNumber')} onPress={() => setIdentifier()} />
      </Backdrop>
    );
  }
  return (
    <Backdrop title={t('auth.welcome')} hint={t('auth.welcomeHint')}>
      {expired && <Notice message={t('auth.expired')} />}
      <TextField
        form={form}
        name="identifier"
        label={t('auth.identifier')}
        icon="card-account-details-outline"
        ltr
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit(ask)}
      />
      <SubmitButton form={form} title={t('auth.sendCode')} onSubmit={ask} />
      <Button
        kind="plain"
        small
        icon="translate"
        title={t('common.languageName', { lng: other })}
        onPress={() => chooseLanguage(other)}
      />
    </Backdrop>
  );
};

export default SignInScreen;
