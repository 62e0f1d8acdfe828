import { appealSchema } from '@rafiq/rules/claims/schemas';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../../components/common/Card';
import Notice from '../../../../components/common/Notice';
import Screen from '../../../../components/common/Screen';
import TextField from '../../../../components/form/TextField';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import Breakdown from '../components/Breakdown';
import SendBar from '../components/SendBar';
import { useDraftForm } from '../useDraftForm';
import FollowUp from './FollowUp';

const AppealForm = ({ title, claim, draftKey, start, write, children }) => {
  const { t } = useText();
  const { insurer } = useFamily();
  const navigation = useNavigation();
  const form = useDraftForm(draftKey, {
    schema: appealSchema,
    defaultValues: { text: '', ...start },
  });

  async function send(_, body) {
    const appeal = { ...write, kind: 'claimAppeal', path: `/claims/${claim.id}/appeal`, body };
    if (await form.send(appeal, t('appeal.sent'))) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      footer={<SendBar form={form} title={t('appeal.submit')} onSubmit={send} />}
    >
      {children}
      <Card>
        <TextField
          form={form}
          name="text"
          label={t('appeal.why')}
          hint={t('appeal.whyHint')}
          multiline
        />
      </Card>
      <Notice
        message={`${t('appeal.once')} ${t('filing.promise', { count: insurer.claimDecisionDays })}`}
      />
      {claim.breakdown && (
        <Card title={t('payout.title')} icon="calculator-variant-outline">
          <Breakdown brief claim={claim} />
        </Card>
      )}
    </Screen>
  );
};

const AppealScreen = ({ route: { params } }) => {
  const { t } = useText();
  return <FollowUp Form={AppealForm} name="appeal" title={t('appeal.start')} params={params} />;
};

export default AppealScreen;
