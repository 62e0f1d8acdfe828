import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const STYLE = { minHeight: 52, padding: '0 12px', fontSize: 18 };

export default function DateTimePicker(props) {
  const { mode, value, minimumDate, maximumDate, onValueChange, accessibilityLabel } = props;
  const written = date => (date ? format(date, PATTERNS[mode]) : undefined);
  function change({ target }) {
    if (!target.value) return;
    const date = parse(target.value, PATTERNS[mode], value);
    onValueChange({ nativeEvent: { timestamp: +date } }, date);
  }
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={written(value)}
      min={written(minimumDate)}
      max={written(maximumDate)}
      onChange={change}
      style={STYLE}
    />
  );
}
