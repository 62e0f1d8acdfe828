import { useText } from '../../hooks/useText';
import IconButton from '../common/IconButton';
import Input from './Input';

const SearchField = ({ label, value, onChange }) => {
  const { t } = useText();
  return (
    <Input
      label={label}
      placeholder={label}
      icon="magnify"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      trailing={
        Boolean(value) && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
};

export default SearchField;
