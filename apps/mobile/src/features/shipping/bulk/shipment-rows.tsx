import type { ShipmentRow } from '@huoyuan/contract/endpoints/shipping';
import { takesNumber } from '@huoyuan/domain/shipments';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardList, headerOfCards } from '../../../data/card-list';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatTracking } from '../../logistics/format-tracking';
import { bulkStrings } from './strings';

/** In the order in which their rows are listed. */
export const VERDICTS = ['refused', 'ready', 'passed'] as const;
type Verdict = (typeof VERDICTS)[number];

export const VERDICT_LOOKS = {
  refused: { icon: CircleAlert, color: 'amber' },
  ready: { icon: CircleCheck, color: 'green' },
  passed: { icon: CircleMinus, color: 'muted' },
} as const;

export function verdictOf({ outcome }: ShipmentRow, replacing = false): Verdict {
  if (takesNumber(outcome, replacing)) return 'ready';
  return outcome === 'unchanged' || outcome === 'noNumber' ? 'passed' : 'refused';
}

interface ShipmentRowsProps {
  rows: ShipmentRow[];
  replacing?: boolean;
  header: ReactElement;
}

export function ShipmentRows({ rows, replacing, header }: ShipmentRowsProps): ReactNode {
  return (
    <CardList
      data={rows}
      keyExtractor={({ line }) => String(line)}
      ListHeaderComponentStyle={headerOfCards}
      ListHeaderComponent={header}
      renderItem={({ item }) => <RowCard row={item} verdict={verdictOf(item, replacing)} />}
    />
  );
}

function RowCard({ row, verdict }: { row: ShipmentRow; verdict: Verdict }): ReactNode {
  const t = useStrings(bulkStrings);
  const language = useLanguage();
  const look = VERDICT_LOOKS[verdict];
  const isReady = verdict === 'ready';
  return (
    <Card outline={verdict === 'refused' ? 'amber' : undefined} style={styles.row}>
      <Row>
        <Text grow bold numberOfLines={1}>
          {row.recipientName || row.orderNumber || '—'}
        </Text>
        <Text variant="caption" color="muted">
          {t.row(row.line)}
        </Text>
        <Icon {...look} label={row.outcome === 'ships' ? t.outcomes.ships : undefined} />
      </Row>
      {row.trackingNo !== '' && (
        <Text numberOfLines={2}>{isReady ? formatTracking(row, language) : row.trackingNo}</Text>
      )}
      {row.outcome !== 'ships' && (
        <Text variant="caption" color={look.color}>
          {isReady ? t.willReplace : t.outcomes[row.outcome]}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
