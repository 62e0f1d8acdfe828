import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, radius, space, TARGET, tones } from '../../styles/tokens';
import Icon from './Icon';
import Press from './Press';
import Text from './Text';

const KINDS = {
  solid: { ground: colors.primary, ink: 'white' },
  tinted: { ground: colors.primaryTint, ink: 'primary' },
  plain: { ground: 'transparent', ink: 'primary' },
  danger: { ground: colors.danger, ink: 'white' },
  dangerTinted: { ground: tones.refused.tint, ink: 'refused' },
  booking: { ground: colors.success, ink: 'white' },
  light: { ground: colors.white, ink: 'primary' },
  ghost: { ground: colors.ghost, ink: 'white' },
};

/** While an async `onPress` runs, it shows a spinner and takes no press. A failure is toasted. */
const Button = ({ title, icon, kind = 'solid', small, grow, busy, onPress, style, ...rest }) => {
  const [press, running] = useAction(() => onPress());
  const { ground, ink } = KINDS[kind];
  const waiting = Boolean(busy || running);
  return (
    <Press
      aria-busy={waiting}
      onPress={waiting ? undefined : press}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: ground },
        style,
      ]}
      {...rest}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={colors[ink] ?? tones[ink].color} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={small ? 'label' : 'row'} color={ink} center style={styles.title}>
        {title}
      </Text>
    </Press>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TARGET, paddingHorizontal: space.md },
  grow: { flexGrow: 1 },
  title: { flexShrink: 1 },
});

export default Button;
