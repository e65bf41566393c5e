import type { AskedColumn, ColumnCandidate } from '@huoyuan/contract/endpoints/order-import';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { pasteStrings } from './strings';

interface ColumnSheetProps {
  name: AskedColumn;
  candidates: ColumnCandidate[];
  /** With the column's place, or null for none of them. */
  onAnswer: (place: number | null) => Promise<unknown>;
  onClose: () => void;
}

/** Asks, once for a whole spreadsheet, which column holds the goods or the quantity. */
export function ColumnSheet({ name, candidates, onAnswer, onClose }: ColumnSheetProps): ReactNode {
  const t = useStrings(pasteStrings);
  return (
    <Sheet title={t.whichColumn[name]} onClose={onClose}>
      <View>
        {candidates.map(({ place, header, samples }) => (
          <ListRow
            key={place}
            title={header || t.columnAt(place + 1)}
            subtitle={samples.join(' · ')}
            onPress={() => onAnswer(place)}
          />
        ))}
        <Divider />
        <ListRow
          title={t.noColumn}
          subtitle={t.withoutColumn[name]}
          onPress={() => onAnswer(null)}
        />
      </View>
    </Sheet>
  );
}
