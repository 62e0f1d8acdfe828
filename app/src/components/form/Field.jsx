import Stack from '../common/Stack';
import Text from '../common/Text';

/** A control's label above it, and its error or hint below. */
const Field = ({ label, hint, error, grow, children }) => (
  <Stack gap={6} grow={grow}>
    {Boolean(label) && <Text variant="label">{label}</Text>}
    {children}
    {error ? (
      <Text variant="label" color="error" role="alert">
        {error}
      </Text>
    ) : (
      Boolean(hint) && <Text variant="small">{hint}</Text>
    )}
  </Stack>
);

export default Field;
