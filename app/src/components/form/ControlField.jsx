import Field from './Field';
import { useField } from './useField';

/**
 * Binds any control that takes `label`, `value` and `onChange` to a form's field:
 * `<ControlField as={Select} … />`, and likewise DatePicker, Tiles, Chips, Segmented and CodeBoxes.
 */
const ControlField = ({ as: Control, form, name, label, hint, grow, onChange, ...rest }) => {
  const { field, fieldState } = useField(form, name);
  const change = value => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Control
        label={label}
        invalid={fieldState.invalid}
        value={field.value}
        onChange={change}
        {...rest}
      />
    </Field>
  );
};

export default ControlField;
