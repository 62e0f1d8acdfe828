import { urgentSchema } from '@rafiq/rules/booking/urgent';
import Avatar from '../../../../components/common/Avatar';
import Card from '../../../../components/common/Card';
import Row from '../../../../components/common/Row';
import Text from '../../../../components/common/Text';
import SubmitButton from '../../../../components/form/SubmitButton';
import TextField from '../../../../components/form/TextField';
import { useAppForm } from '../../../../components/form/useAppForm';
import { useText } from '../../../../hooks/useText';

const UrgentForm = ({ member, alertId, onSubmit }) => {
  const { t, local } = useText();
  const name = local(member, 'fullName');
  const form = useAppForm({
    schema: urgentSchema,
    defaultValues: { reason: alertId ? t('urgent.alertReason') : '' },
    toInput: ({ reason }) => ({ memberId: member.id, reason, alertId }),
  });
  return (
    <>
      <Card>
        <Row bare leading={<Avatar name={name} />} title={name} subtitle={t('urgent.forWhom')} />
        <TextField form={form} name="reason" label={t('urgent.reason')} maxLength={500} multiline />
      </Card>
      <SubmitButton
        form={form}
        icon="video-outline"
        title={t('urgent.start')}
        onSubmit={(_, body) => onSubmit(body)}
      />
      <Text variant="small" center>
        {t('urgent.emergencyHint')}
      </Text>
    </>
  );
};

export default UrgentForm;
