import type { Quote } from '@huoyuan/contract/endpoints/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import { formatAddress } from '@huoyuan/domain/postal-address';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { contactOf } from '../addresses/contact-of';
import { cartStrings } from '../cart/strings';
import { GoodsRow } from '../orders/parts/goods-row';
import { checkoutStrings } from './strings';

type Order = Quote['orders'][number];

/** One parcel of a quote: who gets it, what is in it, and on what terms. */
export function QuotedOrder({ order }: { order: Order }): ReactNode {
  const t = useStrings(checkoutStrings);
  const { remoteFee } = useStrings(cartStrings);
  const { address, lines, shippingFee } = order;

  return (
    <Card outline={shippingFee > 0 ? 'amber' : undefined}>
      <Column gap="none">
        <Text bold>{contactOf(address)}</Text>
        <Text variant="caption" color="muted">
          {formatAddress(address)}
        </Text>
        {shippingFee > 0 && (
          <Text variant="caption" color="amber">
            {remoteFee(formatYuan(shippingFee))}
          </Text>
        )}
      </Column>
      {lines.map((line) => (
        <QuotedLine key={line.id} line={line} />
      ))}
      <Divider />
      <Row>
        <Text variant="caption" color="muted" grow numberOfLines={2}>
          {t.dispatch(order.dispatchHours)} · {lines[0]?.sku.shopName}
        </Text>
        <Price amount={order.total} size="small" />
      </Row>
    </Card>
  );
}

function QuotedLine({ line: { sku, qty, note } }: { line: Order['lines'][number] }): ReactNode {
  const t = useStrings(checkoutStrings);
  const common = useStrings(commonStrings);
  const variant = [sku.variant, !sku.returnsAllowed && t.noReturns].filter(Boolean).join(' · ');

  return (
    <>
      <GoodsRow goods={{ title: sku.title, variant, image: sku.thumbnailPath }} price={sku.price}>
        <Text color="muted">× {qty}</Text>
      </GoodsRow>
      {note !== '' && <Text variant="caption">{common.note(note)}</Text>}
    </>
  );
}
