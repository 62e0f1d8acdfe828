import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import Button from './Button';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** Why there is nothing here, and with `action` (a Button's props) what to do next. */
const Empty = ({ icon, tone = 'primary', title, hint, action }) => (
  <Stack align="center" style={styles.empty}>
    <IconDisc icon={icon} tone={tone} size={72} />
    <Stack gap="xs">
      <Text variant="row" center>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text color="label" center>
          {hint}
        </Text>
      )}
    </Stack>
    {action && <Button small {...action} />}
  </Stack>
);

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
});

export default Empty;
