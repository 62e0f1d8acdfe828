import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import Icon from './Icon';
import LeadingDisc from './LeadingDisc';
import Press from './Press';
import Stack from './Stack';
import Text from './Text';

/** A list or menu row. A pressable one ends in a chevron, unless it has its own `trailing`. */
const Row = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  bare,
  onPress,
  children,
  ...rest
}) => {
  const Frame = onPress ? Press : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.row, !bare && styles.framed]} {...rest}>
      {leading ?? (icon && <LeadingDisc icon={icon} tone={tone} />)}
      <Stack grow gap={2}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
        {children}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md },
  framed: {
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
});

export default Row;
