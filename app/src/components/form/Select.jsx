import { foldSearch } from '@rafiq/rules/common/input';
import { useState } from 'react';
import { useText } from '../../hooks/useText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import PickerTile from './PickerTile';
import SearchField from './SearchField';

const SEARCH_FROM = 13;
const MOST_SHOWN = 40;

const Options = ({ options, value, onChoose }) => {
  const { t } = useText();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, hint = '' }) =>
    foldSearch(`${label} ${hint}`).includes(foldSearch(search)),
  );
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {found.slice(0, MOST_SHOWN).map(option => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          subtitle={option.hint}
          disabled={option.disabled}
          trailing={option.value === value && <Icon name="check-circle" color="primary" />}
          onPress={() => onChoose(option.value)}
        />
      ))}
      {!found.length && <Text center>{t('common.noMatch')}</Text>}
      {found.length > MOST_SHOWN && <Text center>{t('form.searchForMore')}</Text>}
    </>
  );
};

/** One of many `options`, each `{ value, label, hint, icon, disabled }`, chosen in a sheet. */
const Select = ({ label, options, value, onChange, ...tile }) => {
  const [open, setOpen] = useState(false);
  const choose = chosen => {
    setOpen(false);
    onChange(chosen);
  };
  const shown = options.find(option => option.value === value)?.label;
  return (
    <>
      <PickerTile label={label} shown={shown} onPress={() => setOpen(true)} {...tile} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Options options={options} value={value} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
};

export default Select;
