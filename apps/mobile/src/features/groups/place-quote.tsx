import type { PlaceQuote } from '@huoyuan/contract/endpoints/groups';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AddressSummary } from '../addresses/address-summary';
import { checkoutStrings } from '../checkout/strings';
import { groupStrings } from './strings';

interface PlaceQuoteProps {
  quote: PlaceQuote;
  onChangeRecipient: () => void;
}

/** Where a place's goods would go, and what it costs under which terms. */
export function PlaceQuoteCards({ quote, onChangeRecipient }: PlaceQuoteProps): ReactNode {
  const t = useStrings(groupStrings);
  const { dispatch, noReturns } = useStrings(checkoutStrings);
  const fee = quote.shippingFee > 0 ? formatYuan(quote.shippingFee) : null;
  return (
    <>
      <Card>
        <Row>
          <AddressSummary address={quote.address} />
          <Button small variant="text" label={t.change} onPress={onChangeRecipient} />
        </Row>
      </Card>
      <Card>
        <Row>
          <Text grow>{t.groupPrice}</Text>
          <Text>{formatYuan(quote.groupPrice)}</Text>
        </Row>
        <Row>
          <Text grow>{t.shipping}</Text>
          <Text>{fee ?? t.free}</Text>
        </Row>
        <Row gap="xs" wrap>
          <Badge small label={dispatch(quote.dispatchHours)} />
          <Badge small label={quote.returnsAllowed ? t.returnsAllowed : noReturns} />
        </Row>
      </Card>
    </>
  );
}
