import { useApi } from '../../../api/queries';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Field from '../../../components/form/Field';
import Select from '../../../components/form/Select';
import Tiles from '../../../components/form/Tiles';
import { useText } from '../../../hooks/useText';
import { useWindowText } from './useWindowText';

const dayOf = instant => new Date(instant).toDateString();

/** As soon as possible, whose `value` is null, or the start of a window that has room. */
const WindowPicker = ({ label, value, onChange, invalid }) => {
  const { t, date } = useText();
  const { now, day, hours, window } = useWindowText();
  const query = useApi('/callbacks/slots', {}, { staleTime: 0 });
  const { items = [], soonest } = query.data ?? {};
  const windows = items.filter(({ start }) => new Date(start) > now);
  const days = windows.filter(
    ({ start }, at) => !at || dayOf(start) !== dayOf(windows[at - 1].start),
  );
  const onDay = chosen => windows.filter(({ start }) => dayOf(start) === chosen);

  function chooseDay(chosen) {
    const sameTime = onDay(chosen).find(({ start }) => date(start, 'time') === date(value, 'time'));
    onChange((sameTime ?? onDay(chosen)[0]).start);
  }

  return (
    <Stack>
      <Tiles
        label={label}
        value={Boolean(value)}
        onChange={later => onChange(later ? (value ?? windows[0].start) : null)}
        options={[
          { value: false, icon: 'lightning-bolt-outline', label: t('callbacks.asap') },
          {
            value: true,
            icon: 'calendar-clock-outline',
            label: t('callbacks.chooseTime'),
            disabled: !windows.length,
          },
        ]}
      />
      {value ? (
        <Stack>
          <Field label={t('callbacks.day')}>
            <Select
              label={t('callbacks.day')}
              options={days.map(({ start }) => ({ value: dayOf(start), label: day(start) }))}
              value={dayOf(value)}
              onChange={chooseDay}
            />
          </Field>
          <Field label={t('callbacks.time')}>
            <Select
              label={t('callbacks.time')}
              invalid={invalid}
              options={onDay(dayOf(value)).map(({ start, end }) => ({
                value: start,
                label: hours(start, end),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        </Stack>
      ) : (
        new Date(soonest?.end) > now && (
          <Text variant="small">
            {t('callbacks.expect', { window: window(soonest.start, soonest.end) })}
          </Text>
        )
      )}
      {!query.data && query.error && <Text variant="small">{t('callbacks.noTimes')}</Text>}
    </Stack>
  );
};

export default WindowPicker;
