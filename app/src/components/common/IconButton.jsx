import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { TARGET } from '../../styles/tokens';
import Icon from './Icon';
import Press from './Press';

const IconButton = ({ icon, color = 'heading', onPress, style, ...rest }) => {
  const [press] = useAction(() => onPress());
  return (
    <Press onPress={press} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Press>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
