import { StyleSheet } from 'react-native';
import Button from './Button';
import Stack from './Stack';
import Text from './Text';

/** A heading over its content. `group` gives a menu's small capitals; `action` a link beside it. */
const Section = ({ title, group, action, children }) => (
  <Stack gap="sm">
    <Stack row wrap gap={0} justify="space-between">
      <Text variant={group ? 'overline' : 'section'} heading style={styles.title}>
        {title}
      </Text>
      {action && <Button kind="plain" small {...action} />}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});

export default Section;
