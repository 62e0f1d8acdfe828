import { StyleSheet } from 'react-native';
import { useText } from '../../hooks/useText';
import Icon from '../common/Icon';
import Press from '../common/Press';
import Text from '../common/Text';
import { boxStyles } from './Input';

/** A box that shows a chosen value and opens its picker. */
const PickerTile = ({ label, icon, shown, invalid, ...rest }) => {
  const { t } = useText();
  const text = shown ?? t('form.choose');
  return (
    <Press
      label={`${label}: ${text}`}
      style={[boxStyles.box, invalid && boxStyles.invalid]}
      {...rest}
    >
      {icon && <Icon name={icon} color="primary" />}
      <Text color={shown ? 'heading' : 'muted'} style={styles.value}>
        {text}
      </Text>
      <Icon name="chevron-down" color="muted" />
    </Press>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 6 },
});

export default PickerTile;
