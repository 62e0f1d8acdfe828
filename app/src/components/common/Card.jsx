import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '../../styles/tokens';
import Icon from './Icon';
import Press from './Press';
import Stack from './Stack';
import Text from './Text';

/** A white card. `strip` is the tone of a status strip along its top. */
const Card = ({ title, icon, trailing, strip, onPress, style, children, ...rest }) => {
  const Frame = onPress ? Press : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.card, style]} {...rest}>
      {strip && (
        <View style={styles.clip}>
          <View style={[styles.strip, { backgroundColor: tones[strip].color }]} />
        </View>
      )}
      {title && (
        <Stack row gap="sm">
          {icon && <Icon name={icon} color="primary" />}
          <Text variant="row" heading={!onPress} style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Stack>
      )}
      {children}
    </Frame>
  );
};

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
  },
  clip: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  strip: { height: 4 },
  title: { flex: 1 },
});

export default Card;
