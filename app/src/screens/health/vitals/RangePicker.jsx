import Segmented from '../../../components/common/Segmented';
import { useText } from '../../../hooks/useText';
import { RANGES, useRange } from './useVitals';

const RangePicker = () => {
  const { t } = useText();
  const { days } = useRange();
  return (
    <Segmented
      label={t('health.range')}
      options={RANGES.map(count => ({ value: count, label: t('health.days', { count }) }))}
      value={days}
      onChange={chosen => useRange.setState({ days: chosen })}
    />
  );
};

export default RangePicker;
