import { VITAL_KINDS, VITALS } from '@rafiq/rules/vitals/kinds';
import { checkReading } from '@rafiq/rules/vitals/reading';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { now } from '../../../api/clock';
import Card from '../../../components/common/Card';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import Segmented from '../../../components/common/Segmented';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import ControlField from '../../../components/form/ControlField';
import DatePicker from '../../../components/form/DatePicker';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import Tiles from '../../../components/form/Tiles';
import Toggle from '../../../components/form/Toggle';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useLargeText } from '../../../hooks/useLargeText';
import { useText } from '../../../hooks/useText';
import { foresee, submitReadings } from '../../../services/healthRecord';
import { worstFirst } from '../../../services/healthRecord/unsent';
import { toast } from '../../../services/toast';
import { presentAlert } from '../alerts/present';
import { useRecord, useUnits } from '../shared/useRecord';
import { vitalOptions } from '../shared/vitals';
import UnitQuestion from './UnitQuestion';

const DAY_PATTERN = 'yyyy-MM-dd';

function toInput({ kind, value, value2, unit, resting, when, day, time }) {
  // A day's steps are its total, so an earlier day's are stamped at its end.
  const chosen = parseISO(`${day}T${kind === 'steps' ? '23:59' : time}`);
  const justNow = when === 'now' || (kind === 'steps' && chosen > now());
  return {
    kind,
    value,
    unit,
    takenAt: (justNow ? now() : chosen).toISOString(),
    source: 'manual',
    ...(kind === 'bp' && { value2 }),
    ...(kind === 'hr' && { resting }),
  };
}

const check = input => checkReading(input, now().getTime());

/** A glucose that looks like the other unit is not an error: saving asks which was meant. */
function validate(input) {
  const { field, problem } = check(input);
  if (!problem || problem.code === 'glucoseUnit') return {};
  return { [field === 'takenAt' ? 'time' : field]: problem };
}

const ValueFields = ({ form, kind, unit }) => {
  const { t } = useText();
  const sideBySide = !useLargeText();
  const number = (name, label) => (
    <TextField
      form={form}
      name={name}
      label={t(label)}
      grow={kind === 'bp' && sideBySide}
      ltr
      maxLength={12}
      inputMode={['glucose', 'weight'].includes(kind) ? 'decimal' : 'numeric'}
      trailing={<Text variant="label">{t(`twin.units.${unit}`)}</Text>}
    />
  );
  if (kind !== 'bp') return number('value', `twin.vitals.${kind}`);
  return (
    <Stack row={sideBySide} align="stretch">
      {number('value', 'health.add.systolic')}
      {number('value2', 'health.add.diastolic')}
    </Stack>
  );
};

const AddReadingScreen = ({ navigation, route: { params } }) => {
  const { t } = useText();
  const { member } = useFamily();
  const { subject } = useRecord(member);
  const unitOf = useUnits();
  const [question, setQuestion] = useState(null);
  const [defaultValues] = useState(() => {
    const kind = VITAL_KINDS.includes(params?.kind) ? params.kind : 'bp';
    const moment = { day: format(now(), DAY_PATTERN), time: format(now(), 'HH:mm') };
    return {
      kind,
      unit: unitOf(kind),
      value: '',
      value2: '',
      resting: true,
      when: 'now',
      ...moment,
    };
  });
  const form = useAppForm({ defaultValues, toInput, validate });
  useLeaveGuard(form);
  const { kind, unit, when, resting } = form.watch();
  const { units } = VITALS[kind];

  /** Gives the unit that the member confirms, or nothing if they want to mend the number. */
  async function settledUnit(input) {
    const { problem, doubt } = check(input);
    if (!problem && !doubt) return input.unit;
    const asked = { problem: problem ?? doubt, value: input.value, possible: !problem };
    const answer = await new Promise(resolve => setQuestion({ ...asked, resolve }));
    setQuestion(null);
    return answer;
  }

  async function save(typed) {
    const input = { ...typed, id: uuid(), unit: await settledUnit(typed) };
    if (!input.unit) return;
    const concerns = ({ vital, startedAt, lastAt, facts }) =>
      vital === kind && facts.count && startedAt <= input.takenAt && input.takenAt <= lastAt;
    const [foreseen] = foresee(subject, [input]).after.filter(concerns).sort(worstFirst);
    // An alert never waits for the network.
    if (foreseen) {
      const store = () => submitReadings(member.id, [input], { wait: false });
      return presentAlert(foreseen, { after: store, replace: true });
    }
    const outcome = await submitReadings(member.id, [input]);
    const { rejected = [], alerts = [] } = outcome.answer ?? {};
    if (rejected.length) return;
    const [told] = alerts.filter(alert => !alert.endedAt && !alert.acknowledged).sort(worstFirst);
    if (told) return presentAlert(told, { replace: true });
    toast.outcome(outcome, t('health.add.saved'));
    navigation.goBack();
  }

  const options = (values, labelOf) => values.map(value => ({ value, label: t(labelOf(value)) }));
  return (
    <Screen
      title={t('health.add.title')}
      switcher
      footer={
        !member.readOnly && (
          <SubmitButton form={form} title={t('health.add.save')} onSubmit={save} />
        )
      }
    >
      <ReadOnlyNotice member={member} />
      <Tiles
        label={t('health.add.what')}
        options={vitalOptions(t)}
        value={kind}
        onChange={chosen =>
          form.reset({
            ...form.getValues(),
            kind: chosen,
            unit: unitOf(chosen),
            value: '',
            value2: '',
          })
        }
      />
      <Card>
        <ValueFields form={form} kind={kind} unit={unit} />
        {units.length > 1 && (
          <ControlField
            as={Segmented}
            form={form}
            name="unit"
            label={t('health.add.unit')}
            options={options(units, each => `twin.units.${each}`)}
          />
        )}
        {kind === 'hr' && (
          <Toggle
            bare
            title={t('health.add.resting')}
            value={resting}
            onChange={on => form.setValue('resting', on)}
          />
        )}
        <Text variant="small">{t(`health.add.tips.${kind}`)}</Text>
      </Card>
      <ControlField
        as={Segmented}
        form={form}
        name="when"
        label={t('health.add.when')}
        options={options(['now', 'earlier'], each => `health.add.${each}`)}
      />
      {when === 'earlier' && (
        <Stack row align="flex-start">
          <ControlField
            as={DatePicker}
            grow
            form={form}
            name="day"
            label={t('health.add.day')}
            max={format(now(), DAY_PATTERN)}
          />
          {kind !== 'steps' && (
            <ControlField
              as={DatePicker}
              grow
              form={form}
              name="time"
              mode="time"
              label={t('health.add.time')}
            />
          )}
        </Stack>
      )}
      {question && <UnitQuestion {...question} />}
    </Screen>
  );
};

export default AddReadingScreen;
