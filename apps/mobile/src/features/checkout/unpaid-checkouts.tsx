import type { Output } from '@huoyuan/contract/calls';
import { MAX_UNPAID_CHECKOUTS } from '@huoyuan/domain/checkout';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { formatTime } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Price } from '../../ui/price';
import { Sheet } from '../../ui/sheet';
import { checkoutStrings } from './strings';

const upkeep = { refreshOn: ['checkoutChanged', 'ordersChanged'] } as const;

/**
 * The way back to checkouts that await payment. It asks the server, so it also finds one whose
 * confirmation never reached this phone.
 */
export const UnpaidBanner = memo(function UnpaidBanner(): ReactNode {
  const t = useStrings(checkoutStrings);
  const { navigate } = useNavigation();
  const [listing, setListing] = useState(false);
  const checkouts = useResource('listUnpaidCheckouts', {}, upkeep).data?.checkouts ?? [];
  const [first, second] = checkouts;
  if (!first) return null;

  const open = (): void => (second ? setListing(true) : navigate('Pay', { checkoutId: first.id }));
  return (
    <>
      <Banner
        flush
        icon={Clock}
        message={t.awaiting(checkouts.length)}
        action={{ label: t.payNow, onPress: open }}
      />
      {listing && <UnpaidSheet onClose={() => setListing(false)} />}
    </>
  );
});

/** Her unpaid checkouts, each leading to Pay. It is the answer to a `tooManyUnpaid` refusal. */
export function UnpaidSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(checkoutStrings);
  const common = useStrings(commonStrings);
  const { navigate } = useNavigation();
  const resource = useResource('listUnpaidCheckouts', {}, upkeep);

  const row = (checkout: Output<'listUnpaidCheckouts'>['checkouts'][number]): ReactNode => (
    <ListRow
      key={checkout.id}
      title={
        checkout.orderCount > 0
          ? `${common.orders(checkout.orderCount)} · ${t.recipients(checkout.recipientNames)}`
          : t.groupPlace
      }
      subtitle={t.payBy(formatTime(checkout.expiresAt))}
      value={<Price amount={checkout.total} size="small" />}
      onPress={() => {
        onClose();
        navigate('Pay', { checkoutId: checkout.id });
      }}
    />
  );

  return (
    <Sheet title={t.unpaid} onClose={onClose}>
      <Loaded resource={resource}>
        {({ checkouts }) => (
          <>
            {checkouts.length >= MAX_UNPAID_CHECKOUTS && <Banner message={t.unpaidLimit} />}
            <Column gap="none">{checkouts.map(row)}</Column>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
