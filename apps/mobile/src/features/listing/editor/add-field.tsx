import { type ReactNode, useEffect, useId } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { TextField, type TextFieldProps } from '../../../ui/text-field';
import type { ProductForm } from './product-form';
import { editorStrings } from './strings';

/** For each field on screen, a function that adds its text and says whether none is left over. */
export type Adders = Set<() => boolean>;

interface AddFieldProps extends TextFieldProps {
  form: ProductForm;
  /** The option that it adds values to, or null where it names a new one. */
  option: string | null;
  /** Lets a save add the text first. On a phone, a tap on a button leaves the field focused. */
  adders: Adders;
  /** Returns why the text cannot be added, if so. */
  onAdd: (typed: string) => string | undefined;
}

export function setUnadded(form: ProductForm, option: string | null, text: string): void {
  const others = form.getValues('unadded').filter((entry) => entry.option !== option);
  form.setValue('unadded', text === '' ? others : [...others, { option, text }]);
}

/**
 * A field that adds its text to a list and empties, also when she simply moves on. The form holds
 * its text and its error, so that the draft and the footer follow them.
 */
export function AddField({ form, option, adders, onAdd, ...field }: AddFieldProps): ReactNode {
  const t = useStrings(editorStrings);
  const id = useId();
  const { control, clearErrors } = form;
  const { errors } = useFormState({ control });
  const unadded = useWatch({ control, name: 'unadded' });
  const typed = unadded.find((entry) => entry.option === option)?.text ?? '';
  const text = typed.trim();
  const errorName = `root.${id}` as const;

  function setTyped(next: string): void {
    setUnadded(form, option, next);
    clearErrors(errorName);
  }

  function add(): boolean {
    const refusal = text === '' ? undefined : onAdd(text);
    if (refusal) form.setError(errorName, { message: refusal });
    else setTyped('');
    return !refusal;
  }

  useEffect(() => {
    adders.add(add);
    return () => void adders.delete(add);
  });
  useEffect(() => () => clearErrors(errorName), [clearErrors, errorName]);

  return (
    <TextField
      {...field}
      value={typed}
      error={errors.root?.[id]?.message}
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={setTyped}
      onSubmitEditing={add}
      onBlur={add}
      suffix={text !== '' && <Button small variant="text" label={t.add} onPress={add} />}
    />
  );
}
