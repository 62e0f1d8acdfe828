import { bankAccountSchema } from '@rafiq/rules/bank/schemas';
import { foldIdentifier } from '@rafiq/rules/common/input';
import MaskInput from 'react-native-mask-input';
import { submit } from '../../../api/writes';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';

// Any letter or digit passes the mask, so that Arabic digits are folded and not dropped.
const ANY = /[\p{L}\p{Nd}]/u;
const MASK = Array.from({ length: 10 }, () => [' ', ANY, ANY, ANY, ANY])
  .flat()
  .slice(1);

const BankForm = ({ start, replaces, onSaving, onSaved, children }) => {
  const { t } = useText();
  const { holderName = '', bankName = '', iban = '' } = start;
  const form = useAppForm({
    schema: bankAccountSchema,
    defaultValues: { holderName, bankName, iban },
  });
  useLeaveGuard(form);

  async function save(_, body) {
    onSaving();
    const outcome = await submit({
      kind: 'bank',
      method: 'PUT',
      path: '/bank-account',
      body,
      refresh: ['/bank-account'],
      editLink: 'rafiq://bank',
      replaces,
    });
    toast.outcome(outcome, t('bank.saved'));
    onSaved();
  }

  return (
    <Screen
      title={t('bank.title')}
      footer={<SubmitButton form={form} title={t('bank.save')} onSubmit={save} />}
    >
      {children}
      <Card>
        <TextField
          form={form}
          name="holderName"
          label={t('bank.holder')}
          icon="account-outline"
          autoComplete="name"
        />
        <TextField form={form} name="bankName" label={t('bank.name')} icon="bank-outline" />
        <TextField
          as={MaskInput}
          mask={MASK}
          form={form}
          name="iban"
          label={t('bank.iban')}
          hint={t('bank.ibanHint')}
          placeholder="SA00 0000 0000 0000 0000 0000"
          clean={text => foldIdentifier(text).replace(/^IBAN/, '')}
          ltr
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
};

export default BankForm;
