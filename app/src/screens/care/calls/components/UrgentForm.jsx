import { urgentSchema } from '@rafiq/rules/booking/urgent';
import { ID_PATTERN } from '@rafiq/rules/common/schema';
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
    // Nothing about the alert may stand between the member and the doctor.
    toInput: ({ reason }) => ({
      memberId: member.id,
      reason,
      ...(ID_PATTERN.test(alertId) && { alertId }),
    }),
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
