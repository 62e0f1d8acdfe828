import { format } from 'date-fns/format';
import { useState } from 'react';
import { useApiList } from '../../../../api/queries';
import Button from '../../../../components/common/Button';
import Chips from '../../../../components/common/Chips';
import Loaded from '../../../../components/common/Loaded';
import Notice from '../../../../components/common/Notice';
import Stack from '../../../../components/common/Stack';
import Field from '../../../../components/form/Field';
import Select from '../../../../components/form/Select';
import { useText } from '../../../../hooks/useText';

const dayOf = ({ start }) => format(start, 'yyyy-MM-dd');

/** One option for each `keyOf(slot)`, since a provider may have several slots at one time. */
const distinct = (slots, keyOf) => [...new Map(slots.map(slot => [keyOf(slot), slot])).values()];

/** A day, then a time, among the free slots that match `search`. Its value is a slot. */
const SlotPicker = ({ search, value, onChange }) => {
  const { t, date } = useText();
  const query = useApiList('/slots', { ...search, limit: 200 }, { keep: false });
  const [chosenDay, setDay] = useState();
  const slots = query.items ?? [];
  const days = distinct(slots, dayOf).map(dayOf);
  const day = days.includes(chosenDay) ? chosenDay : days[0];
  const times = distinct(
    slots.filter(slot => dayOf(slot) === day),
    slot => slot.start,
  );

  function changeDay(other) {
    setDay(other);
    onChange(null);
  }

  return (
    <Loaded query={query} rows={1}>
      {() =>
        day ? (
          <Stack>
            <Field label={t('booking.day')}>
              <Select
                label={t('booking.day')}
                icon="calendar-outline"
                options={days.map(one => ({ value: one, label: date(one, 'day') }))}
                value={day}
                onChange={changeDay}
              />
            </Field>
            <Field label={t('booking.time')}>
              <Chips
                label={t('booking.time')}
                options={times.map(({ start }) => ({ value: start, label: date(start, 'time') }))}
                value={value?.start}
                onChange={start => onChange(times.find(slot => slot.start === start))}
              />
            </Field>
            {query.hasNextPage && (
              <Button small kind="plain" title={t('booking.later')} onPress={query.fetchNextPage} />
            )}
          </Stack>
        ) : (
          <Notice message={t('booking.none')} />
        )
      }
    </Loaded>
  );
};

export default SlotPicker;
