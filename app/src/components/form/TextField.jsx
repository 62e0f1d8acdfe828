import { useController } from 'react-hook-form';
import Field from './Field';
import Input from './Input';

/** `clean` rewrites each change before it is kept. Other props are the Input's. */
const TextField = ({ form, name, label, hint, grow, clean = same => same, ...rest }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Input
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={String(field.value ?? '')}
        onChangeText={text => field.onChange(clean(text))}
        onBlur={field.onBlur}
        {...rest}
      />
    </Field>
  );
};

export default TextField;
