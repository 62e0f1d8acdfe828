import { medicationChangeSchema, medicationSchema } from '@rafiq/rules/medications/schemas';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import ControlField from '../../../components/form/ControlField';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import Toggle from '../../../components/form/Toggle';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import { toast } from '../../../services/toast';
import TimesInput from './components/TimesInput';
import { submitChange } from './unsent';
import { useMedications } from './useMedications';

const BLANK = { name: '', dose: '', times: ['08:00'], remind: true };

/** Edits the medication `id`, or without one adds a medicine of the member's own. */
const MedicationScreen = ({ navigation, route: { params } }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const { medications } = useMedications();
  const [medication] = useState(() => medications.find(({ id }) => id === params.id));
  const [id] = useState(() => params.id ?? uuid());
  const prescribed = medication?.origin === 'prescribed';
  const { name, dose, times, remind } = medication ?? BLANK;
  const form = useAppForm({
    schema: params.id ? medicationChangeSchema : medicationSchema,
    defaultValues: { times, remind, ...(!prescribed && { name, dose }) },
    toInput: values => (params.id ? values : { ...values, id, memberId: member.id }),
  });
  useLeaveGuard(form);
  const { field: reminding } = useController({ control: form.control, name: 'remind' });

  async function send(write, done) {
    toast.outcome(await submitChange(id, { path: `/medications/${id}`, ...write }), done);
    navigation.goBack();
  }
  const save = (_, body) =>
    send(
      params.id ? { method: 'PATCH', body } : { path: '/medications', body },
      t('medications.saved'),
    );
  async function remove() {
    const question = {
      title: t('medications.removeAsk', { name }),
      message: t('medications.removeHint'),
    };
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
    form.reset();
    await send({ method: 'DELETE' }, t('medications.removed'));
  }

  return (
    <Screen
      title={t(params.id ? 'medications.edit' : 'medications.add')}
      subtitle={local(member, 'fullName')}
      footer={<SubmitButton form={form} title={t('common.save')} onSubmit={save} />}
    >
      <Card>
        {prescribed ? (
          <>
            <Row bare icon="pill" title={local(medication)} subtitle={local(medication, 'dose')} />
            <Text variant="small">{t('medications.prescribedHint')}</Text>
          </>
        ) : (
          <>
            <TextField form={form} name="name" label={t('medications.name')} />
            <TextField
              form={form}
              name="dose"
              label={t('medications.dose')}
              hint={t('medications.doseHint')}
            />
          </>
        )}
        <ControlField as={TimesInput} form={form} name="times" label={t('medications.times')} />
        <Toggle
          bare
          title={t('reminders.remind')}
          value={reminding.value}
          onChange={reminding.onChange}
        />
      </Card>

      {medication && !prescribed && (
        <Button kind="dangerTinted" title={t('medications.remove')} onPress={remove} />
      )}
    </Screen>
  );
};

export default MedicationScreen;
