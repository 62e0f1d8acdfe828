import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { now } from '../../api/clock';
import { useText } from '../../hooks/useText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import PickerTile from './PickerTile';

const MODES = {
  date: { icon: 'calendar-outline', pattern: 'yyyy-MM-dd', read: parseISO },
  time: { icon: 'clock-outline', pattern: 'HH:mm', read: time => parseISO(`2000-01-01T${time}`) },
};
// Named in full, or an iPhone set to Saudi Arabia would show the Hijri calendar.
const IOS_LOCALES = { ar: 'ar@calendar=gregorian;numbers=latn', en: 'en_GB@calendar=gregorian' };

const Dialog = ({ label, start, onChoose, onClose, ...picker }) => {
  const { t, language } = useText();
  const [value, setValue] = useState(start);
  // Android's dialog opens afresh whenever its handlers change.
  const [android] = useState(() => ({
    onValueChange: (_, chosen) => onChoose(chosen),
    onDismiss: onClose,
  }));
  if (Platform.OS === 'android') {
    return <DateTimePicker is24Hour value={value} {...android} {...picker} />;
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        accessibilityLabel={label}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        locale={IOS_LOCALES[language]}
        value={value}
        onValueChange={(_, chosen) => setValue(chosen)}
        {...picker}
      />
      <Button title={t('common.done')} onPress={() => onChoose(value)} />
    </Sheet>
  );
};

/** The system's picker. Its value is a calendar date (`2026-03-01`) or, by `mode`, a time (`08:00`). */
const DatePicker = ({ mode = 'date', label, value, min, max, onChange, ...tile }) => {
  const { date } = useText();
  const [open, setOpen] = useState(false);
  const { icon, pattern, read } = MODES[mode];
  const choose = chosen => {
    setOpen(false);
    onChange(format(chosen, pattern));
  };
  const today = format(now(), pattern);
  const nearest = (min > today && min) || (max < today && max) || today;
  return (
    <>
      <PickerTile
        label={label}
        icon={icon}
        shown={value ? date(read(value), mode) : undefined}
        onPress={() => setOpen(true)}
        {...tile}
      />
      {open && (
        <Dialog
          label={label}
          mode={mode}
          start={read(value || nearest)}
          minimumDate={min && read(min)}
          maximumDate={max && read(max)}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DatePicker;
