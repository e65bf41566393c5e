import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { addressStrings } from './strings';

export function SourceText({ origin, text }: { origin?: string; text: string }): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <Column gap="none">
      <Text variant="caption" color="muted">
        {origin ?? t.pastedText}
      </Text>
      <Text variant="caption" selectable>
        {text}
      </Text>
    </Column>
  );
}
