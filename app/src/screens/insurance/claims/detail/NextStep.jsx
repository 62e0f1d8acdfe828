import { deadlineOf } from '@rafiq/rules/reasons/deadline';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Notice from '../../../../components/common/Notice';
import Row from '../../../../components/common/Row';
import Text from '../../../../components/common/Text';
import { askForCall } from '../../../../components/records/askForCall';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';
import { openLink } from '../../../../navigation/links';
import Request from './Request';

const ACTORS = {
  insurer: { icon: 'account-tie-outline', tone: 'underway' },
  member: { icon: 'account-alert-outline', tone: 'waiting' },
  bank: { icon: 'bank-outline', tone: 'info' },
};

const Deadline = ({ claim: { id, dueDate } }) => {
  const { t, date } = useText();
  const { insurer, today } = useFamily();
  const { overdue, workingDaysLeft } = deadlineOf(dueDate, today, insurer);
  const when = { date: date(dueDate, 'day'), count: workingDaysLeft };
  if (overdue)
    return (
      <Notice
        tone="error"
        title={t('claims.overdue')}
        message={t('claim.overdue', when)}
        action={askForCall(t, { topic: 'claim', recordId: id })}
      />
    );
  return <Text>{t(workingDaysLeft ? 'claim.dueIn' : 'claim.dueToday', when)}</Text>;
};

/** One thing that is still to happen, and who does it. */
const NextStep = ({ claim, next: { step, actor }, canAct }) => {
  const { t } = useText();
  const timed = step === 'review' || step === 'appeal';
  return (
    <Card strip={ACTORS[actor].tone}>
      <Row
        bare
        {...ACTORS[actor]}
        title={t(`claim.actor.${actor}`)}
        subtitle={t(`claim.step.${step}`)}
      />
      {timed && <Deadline claim={claim} />}
      {step === 'documents' && <Request request={claim.request} />}
      {step === 'documents' && canAct && (
        <Button
          icon="paperclip"
          title={t('claim.addDocuments')}
          onPress={() => openLink(`rafiq://claims/${claim.id}/reply`)}
        />
      )}
      {step === 'fixBank' && (
        <Button
          icon="bank-outline"
          title={t('claim.fixBank')}
          onPress={() => openLink('rafiq://bank')}
        />
      )}
    </Card>
  );
};

export default NextStep;
