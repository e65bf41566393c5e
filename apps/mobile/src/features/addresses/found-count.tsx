import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { addressStrings } from './strings';

/** "18 orders found · 1 needs a look". */
export function FoundCount({ found, doubtful }: { found: string; doubtful: number }): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <Text role="status" variant="caption" color="muted">
      {found}
      {doubtful > 0 && ' · '}
      {doubtful > 0 && (
        <Text variant="caption" color="amber">
          {t.needLook(doubtful)}
        </Text>
      )}
    </Text>
  );
}
