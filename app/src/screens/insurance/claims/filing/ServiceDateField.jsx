import { FILING_DAYS } from '@rafiq/rules/claims/filing';
import { addDays } from '@rafiq/rules/common/calendar';
import Chips from '../../../../components/common/Chips';
import ControlField from '../../../../components/form/ControlField';
import DatePicker from '../../../../components/form/DatePicker';
import { useFamily } from '../../../../hooks/useFamily';
import { useText } from '../../../../hooks/useText';

/** Most bills are filed fresh, so today and yesterday take one tap. */
const ServiceDate = picker => {
  const { t } = useText();
  const { today } = useFamily();
  const recent = [
    { value: today, label: t('common.today') },
    { value: addDays(today, -1), label: t('common.yesterday') },
  ];
  return (
    <>
      <DatePicker {...picker} min={addDays(today, -FILING_DAYS)} max={today} />
      {!picker.value && <Chips label={picker.label} options={recent} onChange={picker.onChange} />}
    </>
  );
};

const ServiceDateField = field => <ControlField as={ServiceDate} {...field} />;

export default ServiceDateField;
