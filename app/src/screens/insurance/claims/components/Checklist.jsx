import { StyleSheet } from 'react-native';
import Icon from '../../../../components/common/Icon';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';

const Checklist = ({ documents }) => {
  const { local } = useText();
  return (
    <Stack gap={6}>
      {documents.map(document => (
        <Stack key={document.code} row gap="sm">
          <Icon name="file-check-outline" size={18} color="primary" />
          <Text variant="strong" style={styles.name}>
            {local(document)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default Checklist;
