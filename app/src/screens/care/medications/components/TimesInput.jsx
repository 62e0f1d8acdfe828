import { MAX_TIMES } from '@rafiq/rules/medications/schemas';
import Button from '../../../../components/common/Button';
import IconButton from '../../../../components/common/IconButton';
import Stack from '../../../../components/common/Stack';
import DatePicker from '../../../../components/form/DatePicker';
import { useText } from '../../../../hooks/useText';

const USUAL = ['08:00', '20:00', '14:00', '22:00'];

/** A list of times of day, to change, add to and remove from. */
const TimesInput = ({ value: times, onChange }) => {
  const { t } = useText();
  const add = () => onChange([...times, USUAL.find(time => !times.includes(time)) ?? '12:00']);
  return (
    <Stack gap="sm">
      {times.map((time, index) => (
        <Stack key={index} row gap="xs">
          <Stack grow>
            <DatePicker
              mode="time"
              label={t('medications.doseNumber', { number: index + 1 })}
              value={time}
              onChange={other => onChange(times.map((one, at) => (at === index ? other : one)))}
            />
          </Stack>
          <IconButton
            icon="close"
            label={t('medications.removeTime', { time })}
            onPress={() => onChange(times.filter((_, at) => at !== index))}
          />
        </Stack>
      ))}
      {times.length < MAX_TIMES && (
        <Button small kind="tinted" icon="plus" title={t('medications.addTime')} onPress={add} />
      )}
    </Stack>
  );
};

export default TimesInput;
