import { groupIban } from '@rafiq/rules/bank/iban';
import { leftToRight } from '@rafiq/rules/common/input';
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import UnsentCard from '../../../components/common/UnsentCard';
import Headline from '../../../components/records/Headline';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import BankForm from './BankForm';
import { useBankAccount } from './useBankAccount';

const TONES = { pending: 'underway', verified: 'done', rejected: 'refused' };

const Details = ({ account }) => {
  const { t } = useText();
  return (
    <Pairs
      items={[
        { label: t('bank.holder'), value: account.holderName },
        { label: t('bank.name'), value: account.bankName },
        { label: t('bank.iban'), value: leftToRight(groupIban(account.iban)), wide: true },
      ]}
    />
  );
};

const SavedAccount = ({ account }) => {
  const { t } = useText();
  const tone = TONES[account.status];
  return (
    <Card strip={tone}>
      <Headline icon="bank-outline" tone={tone}>
        <Text variant="section" color={tone} heading>
          {t(`bank.status.${account.status}`)}
        </Text>
      </Headline>
      <Details account={account} />
      <Text color="label">{t(`bank.about.${account.status}`)}</Text>
    </Card>
  );
};

/** `next` is the link of a claim that waits for bank details. */
const BankScreen = ({ route: { params: { next, replaces } = {} } }) => {
  const { t } = useText();
  const { members } = useFamily();
  const { query, unsent, canBePaid } = useBankAccount();
  const [changing, setChanging] = useState(false);
  const mending = unsent?.refusal && unsent.id === replaces;

  function onSaved() {
    setChanging(false);
    if (next) openLink(next, { replace: true });
  }

  const account = query.data;
  const editing = changing || mending || (!account && !unsent) || (next && !canBePaid);
  if (account !== undefined && editing) {
    return (
      <BankForm
        start={unsent?.body ?? account ?? { holderName: members[0].fullName }}
        replaces={unsent?.id}
        onSaving={() => setChanging(true)}
        onSaved={onSaved}
      >
        {next && <Notice tone="warning" title={t('bank.needed')} message={t('bank.neededHint')} />}
        {account?.status === 'verified' && <Notice message={t('bank.changeHint')} />}
      </BankForm>
    );
  }
  return (
    <Screen title={t('bank.title')} query={query}>
      {() => (
        <>
          {unsent && (
            <UnsentCard write={unsent}>
              <Details account={unsent.body} />
            </UnsentCard>
          )}
          {account && <SavedAccount account={account} />}
          <Button
            kind={account?.status === 'rejected' ? 'solid' : 'tinted'}
            icon="pencil-outline"
            title={t('bank.change')}
            onPress={() => setChanging(true)}
          />
        </>
      )}
    </Screen>
  );
};

export default BankScreen;
