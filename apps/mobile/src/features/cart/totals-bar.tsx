import { formatYuan } from '@huoyuan/domain/money';
import type { Totals } from '@huoyuan/domain/order-plan';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Earn, Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { cartStrings } from './strings';

interface TotalsBarProps {
  totals: Totals;
  orderCount: number;
  /** The screen's main action. */
  children: ReactNode;
}

/** What she pays and what she earns, beside the button that goes on. */
export function TotalsBar({ totals, orderCount, children }: TotalsBarProps): ReactNode {
  const t = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const { total, margin, shippingFee } = totals;
  const shipping = shippingFee > 0 ? t.shipping(formatYuan(shippingFee)) : t.freeShipping;
  return (
    <Row>
      <Column gap="none" grow>
        <Row gap="xs" wrap>
          <Price amount={total} />
          {margin > 0 && <Earn amount={margin} />}
        </Row>
        {orderCount > 0 && (
          <Text variant="caption" color="muted">
            {common.orders(orderCount)} · {shipping}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
