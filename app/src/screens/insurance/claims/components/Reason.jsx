import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';

/** One of the insurer's reasons, and unless `brief`, what to do about it. */
const Reason = ({ reason, brief }) => {
  const { local } = useText();
  if (!reason) return null;
  return (
    <Stack gap={2}>
      <Text>{local(reason, 'text')}</Text>
      {!brief && <Text variant="small">{local(reason, 'action')}</Text>}
    </Stack>
  );
};

export default Reason;
