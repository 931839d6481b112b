import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextProps<Values extends FieldValues, Checked> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a form. For other controls, use react-hook-form's `Controller` around a `Field`. */
export function FormText<Values extends FieldValues, Checked>({
  control,
  name,
  ...props
}: FormTextProps<Values, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
      error={props.error ?? fieldState.error?.message}
    />
  );
}
