import { conditionSchema } from '@rafiq/rules/vitals/schemas';
import { useUnsent } from '../../../api/writes';
import Chips from '../../../components/common/Chips';
import Text from '../../../components/common/Text';
import ControlField from '../../../components/form/ControlField';
import DatePicker from '../../../components/form/DatePicker';
import Field from '../../../components/form/Field';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import RecordForm from '../shared/RecordForm';
import texts from './texts';
import { addCondition } from './writes';

const AddConditionScreen = ({ route: { params: { replaces } = {} } }) => {
  const { t } = useText();
  const { today } = useFamily();
  const refused = useUnsent('condition').find(({ id }) => id === replaces);
  const form = useAppForm({
    defaultValues: { name: '', diagnosedAt: '', ...refused?.body },
    schema: conditionSchema,
    context: { today },
  });
  const common = Object.keys(texts.conditions.common).map(key => t(`conditions.common.${key}`));
  return (
    <RecordForm name="conditions" form={form} create={body => addCondition(body, replaces)}>
      <TextField form={form} name="name" label={t('conditions.name')} maxLength={120} />
      <Field label={t('conditions.pick')}>
        <Chips
          label={t('conditions.pick')}
          options={common.map(label => ({ value: label, label }))}
          value={form.watch('name')}
          onChange={name =>
            form.setValue('name', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Field>
      <ControlField
        as={DatePicker}
        form={form}
        name="diagnosedAt"
        label={t('conditions.diagnosedAt')}
        max={today}
      />
      <Text variant="small">{t('conditions.about')}</Text>
    </RecordForm>
  );
};

export default AddConditionScreen;
