import { MAX_PASTE_LENGTH } from '@huoyuan/address/read-paste';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { addressStrings } from './strings';

export interface Paste {
  text: string;
  setText: (text: string) => void;
  /** Takes the text in. False when it names nobody. */
  read: (text: string) => boolean;
}

/** The Recognise button. The clipboard is read only here, and only while the box is empty. */
export function useRecognise({ text, setText, read }: Paste): {
  run: () => Promise<void>;
  /** Why the present text gave nothing. */
  warning: string | undefined;
} {
  const t = useStrings(addressStrings);
  const { clipboard } = usePorts();
  const [last, setLast] = useState<{ text: string; warning: string | undefined }>();

  function tryToRead(pasted: string): string | undefined {
    if (!pasted.trim()) return t.nothingCopied;
    if (pasted.length > MAX_PASTE_LENGTH) return t.pasteTooLong;
    return read(pasted) ? undefined : t.nothingFound;
  }

  async function run(): Promise<void> {
    // She may refuse the system's question about pasting.
    const pasted = text.trim() ? text : await clipboard.read().catch(() => '');
    setText(pasted);
    setLast({ text: pasted, warning: tryToRead(pasted) });
    Keyboard.dismiss();
  }

  return { run, warning: last?.text === text ? last.warning : undefined };
}
