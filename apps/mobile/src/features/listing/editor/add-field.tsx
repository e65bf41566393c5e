import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { TextField, type TextFieldProps } from '../../../ui/text-field';
import { editorStrings } from './strings';

interface AddFieldProps extends TextFieldProps {
  /** Returns why the text cannot be added, if so. */
  onAdd: (typed: string) => string | undefined;
}

/** A field that adds its text to a list and empties, also when she simply moves on. */
export function AddField({ onAdd, ...field }: AddFieldProps): ReactNode {
  const t = useStrings(editorStrings);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const text = typed.trim();

  function add(): void {
    const refusal = text === '' ? undefined : onAdd(text);
    setError(refusal);
    if (!refusal) setTyped('');
  }

  return (
    <TextField
      {...field}
      value={typed}
      error={error}
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={setTyped}
      onSubmitEditing={add}
      onBlur={add}
      suffix={text !== '' && <Button small variant="text" label={t.add} onPress={add} />}
    />
  );
}
