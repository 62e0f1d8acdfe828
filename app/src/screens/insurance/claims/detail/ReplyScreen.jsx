import { receiptsField, replySchema } from '@rafiq/rules/claims/schemas';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../../components/common/Card';
import Screen from '../../../../components/common/Screen';
import TextField from '../../../../components/form/TextField';
import { useText } from '../../../../hooks/useText';
import ReceiptPicker from '../components/ReceiptPicker';
import SendBar from '../components/SendBar';
import { useDraftForm } from '../useDraftForm';
import FollowUp from './FollowUp';
import Request from './Request';

const schema = replySchema.keys({ receipts: receiptsField() });

const ReplyForm = ({ title, claim, draftKey, start, write, children }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const form = useDraftForm(draftKey, {
    schema,
    defaultValues: { note: '', receipts: [], ...start },
  });

  async function send(_, { receipts, ...body }) {
    const path = `/claims/${claim.id}/attachments`;
    const reply = { ...write, kind: 'claimReply', path, body, files: { receipts } };
    if (await form.send(reply, t('reply.sent'))) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      footer={<SendBar form={form} title={t('reply.submit')} onSubmit={send} />}
    >
      {children}
      {claim.request && (
        <Card title={t('reply.asked')} strip="waiting">
          <Request request={claim.request} />
        </Card>
      )}
      <Card title={t('receipts.title')} icon="paperclip">
        <ReceiptPicker form={form} />
        <TextField form={form} name="note" label={t('reply.note')} multiline />
      </Card>
    </Screen>
  );
};

const ReplyScreen = ({ route: { params } }) => {
  const { t } = useText();
  return <FollowUp Form={ReplyForm} name="reply" title={t('claim.addDocuments')} params={params} />;
};

export default ReplyScreen;
