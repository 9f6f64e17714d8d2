import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useValidationMessage } from './useValidationMessage';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = useValidationMessage(fieldState.error?.message);

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={text => field.onChange(removeUnsupportedCharacters(text))}
      onBlur={field.onBlur}
      error={error}
      {...textFieldProps}
    />
  );
}
