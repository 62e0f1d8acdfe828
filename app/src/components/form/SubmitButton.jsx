import { useFormState } from 'react-hook-form';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** A form's button, under any error that belongs to no field. `onSubmit(input, parsed)`. */
const SubmitButton = ({ form, onSubmit, ...button }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {Boolean(form.error) && <Notice tone="error" message={form.error} />}
      <Button busy={isSubmitting} onPress={form.submit(onSubmit)} {...button} />
    </>
  );
};

export default SubmitButton;
