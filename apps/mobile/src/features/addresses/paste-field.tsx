import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import type { Paste } from './use-recognise';

type PasteFieldProps = Pick<TextFieldProps, 'label' | 'placeholder' | 'warning' | 'inputStyle'>;

/** Holds customers' words as they wrote them, so the keyboard corrects nothing. */
export function PasteField({ paste, ...field }: PasteFieldProps & { paste: Paste }): ReactNode {
  return (
    <TextField
      {...field}
      hideLabel
      multiline
      autoCorrect={false}
      value={paste.text}
      onChangeText={paste.setText}
    />
  );
}
