import { replySchema } from '@rafiq/rules/preApprovals/schemas';
import { submit, useUnsent } from '../../../api/writes';
import Card from '../../../components/common/Card';
import Pill from '../../../components/common/Pill';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Text from '../../../components/common/Text';
import UnsentCard from '../../../components/common/UnsentCard';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';

const ReplyForm = ({ path }) => {
  const { t } = useText();
  const form = useAppForm({ schema: replySchema, defaultValues: { text: '' } });
  useLeaveGuard(form);

  async function send(body) {
    const write = { kind: 'preApprovalReply', path, body, refresh: ['/pre-approvals', '/home'] };
    toast.outcome(await submit(write), t('preApprovals.replySent'));
  }

  return (
    <>
      <TextField
        form={form}
        name="text"
        label={t('preApprovals.yourAnswer')}
        multiline
        maxLength={1000}
      />
      <SubmitButton form={form} title={t('preApprovals.sendAnswer')} onSubmit={send} />
    </>
  );
};

/** What we asked and of whom. A question for the member is answered here. */
const QuestionCard = ({ preApproval: { id, memberId, infoRequest } }) => {
  const { t, local } = useText();
  const member = useFamily().memberOf(memberId);
  const path = `/pre-approvals/${id}/reply`;
  const unsent = useUnsent('preApprovalReply').find(write => write.path === path);
  const { from, documents } = infoRequest;
  const canReply = from === 'member' && !unsent;
  return (
    <>
      <Card
        title={t(
          from === 'member' ? 'preApprovals.step.askedMember' : 'preApprovals.step.askedProvider',
        )}
        icon="message-question-outline"
      >
        <Text>{local(infoRequest, 'question')}</Text>
        {documents.map(document => (
          <Pill key={document.code} icon="file-document-outline" label={local(document)} />
        ))}
        {documents.length > 0 && <Text variant="small">{t('preApprovals.viaProvider')}</Text>}
        {canReply &&
          (member.readOnly ? <ReadOnlyNotice member={member} /> : <ReplyForm path={path} />)}
      </Card>
      {unsent && (
        <UnsentCard write={unsent}>
          <Text>{unsent.body.text}</Text>
        </UnsentCard>
      )}
    </>
  );
};

export default QuestionCard;
