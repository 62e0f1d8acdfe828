import Field from './Field';
import Input from './Input';
import { useField } from './useField';

/** `clean` rewrites each change before it is kept. Other props are the Input's. */
const TextField = ({ form, name, label, hint, grow, clean = same => same, ...rest }) => {
  const { field, fieldState } = useField(form, name);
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
