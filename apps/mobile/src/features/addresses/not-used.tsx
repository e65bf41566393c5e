import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { addressStrings } from './strings';

/** Pasted words that went into no field, so that nothing disappears unseen. */
export function NotUsed({ parts }: { parts: string[] }): ReactNode {
  const t = useStrings(addressStrings);
  const words = parts.flatMap((part) => part.split('\n')).filter((line) => line.trim());
  if (words.length === 0) return null;
  return (
    <Text variant="caption" color="muted">
      {t.notUsed(words.join(' · '))}
    </Text>
  );
}
