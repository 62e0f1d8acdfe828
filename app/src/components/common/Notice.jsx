import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/tokens';
import Button from './Button';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

export const TONE_ICONS = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
};

/** A tinted message, with an optional `action`: a Button's props. */
const Notice = ({ tone = 'info', icon, title, message, action, children }) => (
  <Stack
    role={tone === 'error' ? 'alert' : undefined}
    style={[styles.notice, { backgroundColor: tones[tone].tint }]}
  >
    <Stack row align="flex-start" gap={10}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? TONE_ICONS.info} color={tone} />
      <Stack grow gap={2}>
        {Boolean(title) && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
      </Stack>
    </Stack>
    {children}
    {action && <Button kind="light" small {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.row },
});

export default Notice;
