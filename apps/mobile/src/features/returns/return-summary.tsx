import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReturnState } from '@huoyuan/domain/returns';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { GoodsRow } from '../orders/parts/goods-row';
import { shortStockOf } from './exchange-shortage';
import { returnsStrings } from './strings';

const TONES: Record<ReturnState, Tone> = {
  requested: 'amber',
  approved: 'amber',
  returning: 'amber',
  received: 'amber',
  refunded: 'green',
  exchanged: 'green',
  rejected: 'red',
  withdrawn: 'neutral',
  lapsed: 'neutral',
};

interface ReturnSummaryProps {
  request: ReturnRequest;
  /** Cuts long variants short, on a card that opens to the whole. */
  brief?: boolean;
  /** They follow the goods. */
  children?: ReactNode;
}

/** What is asked for, how far it has come and what the clock will do. */
export function ReturnSummary({ request, brief, children }: ReturnSummaryProps): ReactNode {
  const t = useStrings(returnsStrings);
  const language = useLanguage();
  const { kind, state, exchangeVariant, amount, dueAt } = request;
  const shortStock = shortStockOf(request);
  const deadlines: Partial<Record<ReturnState, (time: string) => string>> = t.deadlines;
  return (
    <Column>
      <Row>
        <Text grow bold>
          {kind === 'refund' ? t.refundOf(formatYuan(amount)) : t.kinds.exchange}
        </Text>
        {state === 'returning' && request.disputeReason !== null ? (
          <Badge tone="red" label={t.disputed} />
        ) : (
          <Badge tone={TONES[state]} label={t.states[state]} />
        )}
      </Row>
      <GoodsRow goods={request.goods} brief={brief}>
        <Text color="muted">× {request.qty}</Text>
      </GoodsRow>
      {kind === 'exchange' && (
        <Text numberOfLines={brief ? 3 : undefined}>{t.exchangeFor(exchangeVariant ?? '')}</Text>
      )}
      {shortStock !== null && (
        <Text bold color="amber">
          {t.shortStock(shortStock)}
        </Text>
      )}
      {children}
      {dueAt !== null && (
        <Text variant="caption" color="amber">
          {deadlines[state]?.(formatDateTime(dueAt, language))}
        </Text>
      )}
    </Column>
  );
}
