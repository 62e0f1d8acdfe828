import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';

/** A form's button, under any error that belongs to no field. `onSubmit(input, parsed)`. */
const SubmitButton = ({ form, onSubmit, beside, ...button }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {Boolean(form.error) && <Notice tone="error" message={form.error} />}
      <Stack row wrap gap="sm">
        {beside}
        <Button
          grow
          style={styles.button}
          busy={isSubmitting}
          onPress={form.submit(onSubmit)}
          {...button}
        />
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({ button: { flexShrink: 1 } });

export default SubmitButton;
