import type { Quote } from '@huoyuan/contract/endpoints/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { CardList, headerOfCards } from '../../data/card-list';
import { formatPhone } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAccount } from '../account/use-account';
import { QuotedOrder } from './quoted-order';
import { checkoutStrings } from './strings';

interface QuoteListProps {
  quote: Quote;
  /** How many of the cart's orders are left for later checkouts. */
  ordersLeft: number;
}

export function QuoteList({ quote, ordersLeft }: QuoteListProps): ReactNode {
  const t = useStrings(checkoutStrings);
  const { navigate } = useNavigation();
  const { senderName, senderPhone } = useAccount();
  const { orders, remoteOrderCount, shippingFee } = quote;
  const sender = `${senderName} ${formatPhone(senderPhone ?? '')}`.trim();
  // She has to ask these customers for the fee, and would not find them among fifty.
  const remoteFirst = [...orders].sort((one, other) => other.shippingFee - one.shippingFee);

  return (
    <>
      {ordersLeft > 0 && (
        <Banner flush tone="neutral" message={t.firstPart(orders.length, ordersLeft)} />
      )}
      {remoteOrderCount > 0 && (
        <Banner flush message={t.remoteWarning(remoteOrderCount, formatYuan(shippingFee))} />
      )}
      <CardList
        data={remoteFirst}
        ListHeaderComponentStyle={headerOfCards}
        ListHeaderComponent={
          <Card rows>
            <ListRow
              icon={ShieldCheck}
              title={t.sender(sender)}
              subtitle={t.senderHint}
              onPress={() => navigate('EditAccount', { field: 'senderName' })}
            />
          </Card>
        }
        renderItem={({ item }) => <QuotedOrder order={item} />}
      />
    </>
  );
}
