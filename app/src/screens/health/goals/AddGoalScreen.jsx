import { addDays } from '@rafiq/rules/common/calendar';
import { GOAL_DIRECTIONS } from '@rafiq/rules/vitals/goals';
import { goalSchema } from '@rafiq/rules/vitals/schemas';
import { submit, useUnsent } from '../../../api/writes';
import Segmented from '../../../components/common/Segmented';
import Text from '../../../components/common/Text';
import ControlField from '../../../components/form/ControlField';
import DatePicker from '../../../components/form/DatePicker';
import TextField from '../../../components/form/TextField';
import Tiles from '../../../components/form/Tiles';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { laneOf } from '../../../services/healthRecord/unsent';
import RecordForm from '../shared/RecordForm';
import { useUnits } from '../shared/useRecord';
import { vitalOptions } from '../shared/vitals';

const AddGoalScreen = ({ route: { params: { replaces } = {} } }) => {
  const { t } = useText();
  const { today } = useFamily();
  const unitOf = useUnits();
  const refused = useUnsent('goal').find(({ id }) => id === replaces);
  const startFor = metric => ({
    metric,
    unit: unitOf(metric),
    target: '',
    direction: ['steps', 'spo2'].includes(metric) ? 'up' : 'down',
  });
  const form = useAppForm({
    defaultValues: refused?.body ?? { ...startFor('steps'), endDate: addDays(today, 30) },
    schema: goalSchema,
    context: { today },
  });
  const { metric, unit, endDate } = form.watch();
  const create = body =>
    submit({
      kind: 'goal',
      path: '/goals',
      body,
      after: [laneOf(body.memberId)],
      refresh: ['/goals'],
      editLink: `rafiq://goals/new?memberId=${body.memberId}`,
      replaces,
    });
  return (
    <RecordForm name="goals" form={form} create={create}>
      <Tiles
        label={t('goals.metric')}
        options={vitalOptions(t)}
        value={metric}
        onChange={chosen => form.reset({ ...startFor(chosen), endDate })}
      />
      <ControlField
        as={Segmented}
        form={form}
        name="direction"
        label={t('goals.direction')}
        options={GOAL_DIRECTIONS.map(value => ({ value, label: t(`goals.directions.${value}`) }))}
      />
      <TextField
        form={form}
        name="target"
        label={t('goals.target')}
        hint={t(`goals.metrics.${metric}`)}
        ltr
        inputMode="decimal"
        maxLength={12}
        trailing={<Text variant="label">{t(`twin.units.${unit}`)}</Text>}
      />
      <ControlField
        as={DatePicker}
        form={form}
        name="endDate"
        label={t('goals.endDate')}
        hint={t('goals.about')}
        min={today}
      />
    </RecordForm>
  );
};

export default AddGoalScreen;
