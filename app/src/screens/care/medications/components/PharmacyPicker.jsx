import { useState } from 'react';
import { useApi } from '../../../../api/queries';
import Loaded from '../../../../components/common/Loaded';
import Sheet from '../../../../components/common/Sheet';
import Text from '../../../../components/common/Text';
import PickerTile from '../../../../components/form/PickerTile';
import SearchField from '../../../../components/form/SearchField';
import { useSettled } from '../../../../hooks/useSettled';
import { useText } from '../../../../hooks/useText';
import ProviderRow from '../../providers/components/ProviderRow';
import { usePosition } from '../../providers/usePosition';

const Pharmacies = ({ onChoose }) => {
  const { t } = useText();
  const { position } = usePosition();
  const [search, setSearch] = useState('');
  const query = useApi(
    '/providers',
    { type: 'pharmacy', q: useSettled(search), ...position },
    { keep: false },
  );
  const rowOf = one => <ProviderRow key={one.id} provider={one} onPress={() => onChoose(one)} />;
  return (
    <>
      <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      <Loaded query={query}>
        {({ items }) =>
          items.length ? items.map(rowOf) : <Text center>{t('common.noMatch')}</Text>
        }
      </Loaded>
    </>
  );
};

/** One of the network's pharmacies, nearest first. Its value is the provider. */
const PharmacyPicker = ({ label, value, onChange }) => {
  const { local } = useText();
  const [open, setOpen] = useState(false);
  function choose(pharmacy) {
    setOpen(false);
    onChange(pharmacy);
  }
  return (
    <>
      <PickerTile label={label} shown={value && local(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Pharmacies onChoose={choose} />
        </Sheet>
      )}
    </>
  );
};

export default PharmacyPicker;
