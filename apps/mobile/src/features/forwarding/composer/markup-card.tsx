import type { ForwardItem } from '@huoyuan/contract/endpoints/forwarding';
import { formatMarkup, margin } from '@huoyuan/domain/markup';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Earn } from '../../../ui/price';
import { selectionStrings } from '../../selection/strings';
import { TermsSheet } from '../../selection/terms-sheet';
import { forwardingStrings } from '../strings';

export function MarkupCard({ item }: { item: ForwardItem }): ReactNode {
  const { atCost } = useStrings(forwardingStrings);
  const { markupOf } = useStrings(selectionStrings);
  const [editing, setEditing] = useState(false);
  const earned = margin(item.product.price, item.markup);

  return (
    <Card rows outline={earned === 0 ? 'amber' : undefined}>
      <ListRow
        title={markupOf(formatMarkup(item.markup))}
        subtitle={earned === 0 ? atCost : undefined}
        value={earned > 0 && <Earn amount={earned} />}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <TermsSheet item={item} isSelected={item.isSelected} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
