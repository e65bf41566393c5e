import type { ReactNode } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useStrings } from '../i18n/strings';
import { NumberField, type NumberFieldProps } from './number-field';
import { kitStrings } from './strings';
import { TextField, type TextFieldProps } from './text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** What to say when the schema refuses the value, such as "Enter an 11-digit mobile number". */
  invalid?: string;
}

/**
 * A schema's own messages are English and written for programmers, so they are never shown. Only
 * a message given by `setError(name, { message })`, with no type, is shown as it is.
 */
function useErrorText(
  error: FieldError | undefined,
  value: unknown,
  invalid: string | undefined,
): string | undefined {
  const t = useStrings(kitStrings);
  if (!error) return undefined;
  if (!error.type && error.message) return error.message;
  if (invalid !== undefined) return invalid;
  if ((value ?? '') === '') return t.required;
  return error.type === 'too_big' && typeof value === 'string' ? t.tooLong : t.invalid;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText(fieldState.error, field.value, invalid);
  return (
    <TextField
      {...props}
      ref={field.ref}
      error={props.error ?? error}
      value={field.value ?? ''}
      onChangeText={(text) => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={field.onBlur}
    />
  );
}

/** A NumberField bound to react-hook-form, so the contract's own schema can check the form. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...props
}: Binding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText(fieldState.error, field.value, invalid);
  return (
    <NumberField
      {...props}
      ref={field.ref}
      error={props.error ?? error}
      value={field.value ?? null}
      onChange={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
