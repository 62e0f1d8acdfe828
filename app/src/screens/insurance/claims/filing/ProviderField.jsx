import { foldSearch } from '@rafiq/rules/common/input';
import { useWatch } from 'react-hook-form';
import { useApi, useApiList } from '../../../../api/queries';
import Chips from '../../../../components/common/Chips';
import TextField from '../../../../components/form/TextField';
import { useSettled } from '../../../../hooks/useSettled';
import { useText } from '../../../../hooks/useText';

const MOST = 3;
const MOST_UNASKED = 2;

/** Any name can be typed. The patient's earlier providers are suggested first, then the network's. */
const ProviderField = ({ form, label }) => {
  const { t, local } = useText();
  const [memberId, typed] = useWatch({ control: form.control, name: ['memberId', 'providerName'] });
  const q = useSettled(typed.trim().slice(0, 60));
  const earlier = useApiList('/claims', { memberId }).items ?? [];
  const network = useApi('/providers', { q, limit: MOST }, { keep: false, enabled: q.length > 1 });
  const names = [
    ...earlier
      .map(({ providerName }) => providerName)
      .filter(name => foldSearch(name).includes(foldSearch(typed)))
      .map(name => [name, 'history']),
    ...(network.data?.items ?? []).map(one => [local(one) || one.nameAr, 'hospital-building']),
  ];
  const options = names
    .filter(([name], index) => names.findIndex(([other]) => other === name) === index)
    .slice(0, typed ? MOST : MOST_UNASKED)
    .map(([value, icon]) => ({ value, label: value, icon }));
  const choose = name => form.setValue('providerName', name, { shouldValidate: true });

  return (
    <>
      <TextField
        form={form}
        name="providerName"
        label={label}
        icon="hospital-building"
        autoCorrect={false}
      />
      {options.length > 0 && !names.some(([name]) => name === typed) && (
        <Chips label={t('filing.suggestions')} options={options} onChange={choose} />
      )}
    </>
  );
};

export default ProviderField;
