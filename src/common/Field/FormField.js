import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds the value `name` of `form` to a field component, by default a `TextField`. */
export default function FormField({
  form,
  name,
  as: Component = TextField,
  nextFieldName,
  ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps = nextFieldName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
  return (
    <Component
      {...returnKeyProps}
      {...props}
      {...(Component === TextField && { ref: field.ref })}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
