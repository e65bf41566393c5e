import { type ReactNode, useEffect, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { TextField, type TextFieldProps } from '../../../ui/text-field';
import { editorStrings } from './strings';

/** For each field on screen, a function that adds its text and says whether none is left over. */
export type Adders = Set<() => boolean>;

interface AddFieldProps extends TextFieldProps {
  /** Lets a save add the text first. On a phone, a tap on a button leaves the field focused. */
  adders: Adders;
  /** Returns why the text cannot be added, if so. */
  onAdd: (typed: string) => string | undefined;
}

/** A field that adds its text to a list and empties, also when she simply moves on. */
export function AddField({ adders, onAdd, ...field }: AddFieldProps): ReactNode {
  const t = useStrings(editorStrings);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const text = typed.trim();

  function add(): boolean {
    const refusal = text === '' ? undefined : onAdd(text);
    setError(refusal);
    if (!refusal) setTyped('');
    return !refusal;
  }

  useEffect(() => {
    adders.add(add);
    return () => void adders.delete(add);
  });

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
