import { CODE_LENGTH, codeField } from '@rafiq/rules/auth/schemas';
import { joi } from '@rafiq/rules/common/schema';
import { useEffect, useState } from 'react';
import { useText } from '../../hooks/useText';
import Button from '../common/Button';
import Text from '../common/Text';
import CodeBoxes from './CodeBoxes';
import ControlField from './ControlField';
import SubmitButton from './SubmitButton';
import { useAppForm } from './useAppForm';

const RESEND_AFTER = 120_000;
const schema = joi.object({ code: codeField().required() });

const Resend = ({ onResend }) => {
  const { t } = useText();
  const [sentAt, setSentAt] = useState(Date.now);
  const [time, setTime] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const left = Math.ceil((RESEND_AFTER - Math.max(0, time - sentAt)) / 1000);
  if (left <= 0) {
    const resend = () => onResend().then(() => setSentAt(Date.now()));
    return <Button kind="tinted" small title={t('form.resend')} onPress={resend} />;
  }
  const wait = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  return (
    <Text variant="small" center>
      {t('form.resendIn', { wait })}
    </Text>
  );
};

/** Takes an SMS code, and tries it as soon as it is whole. */
const CodeForm = ({ action, onCode, onResend }) => {
  const { t } = useText();
  const form = useAppForm({ schema, defaultValues: { code: '' } });
  const attempt = ({ code }) => onCode(code);
  return (
    <>
      <ControlField
        as={CodeBoxes}
        form={form}
        name="code"
        label={t('form.code')}
        onChange={code => code.length === CODE_LENGTH && form.submit(attempt)()}
      />
      <SubmitButton form={form} title={action} onSubmit={attempt} />
      <Resend onResend={onResend} />
    </>
  );
};

export default CodeForm;
