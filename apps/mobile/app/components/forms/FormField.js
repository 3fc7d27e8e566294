import { useController } from 'react-hook-form';
import { getFieldErrorText } from '../../content';
import { getFieldPreset } from './fieldPresets';
import TextField from './TextField';

/** Binds a field component to the react-hook-form value at `name`. */
const FormField = ({ control, name, component: Field = TextField, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  // An empty field is reported at submit, not when focus merely passes through it.
  const validateOnBlur = () => {
    if (field.value !== '') field.onBlur();
  };
  return (
    <Field
      {...getFieldPreset(name.split('.').at(-1), field.value)}
      ref={field.ref}
      value={field.value}
      error={getFieldErrorText(fieldState.error)}
      onChange={field.onChange}
      onBlur={validateOnBlur}
      {...fieldProps}
    />
  );
};

export default FormField;
