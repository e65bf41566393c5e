import type { Checkout } from '@huoyuan/contract/endpoints/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { formatCountdown } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { type Glyph, Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { colors, radius, space, type Tone, tones } from '../../ui/theme';
import { useTimeLeft } from '../../ui/use-time-left';
import { checkoutStrings, payStrings } from './strings';
import type { Standing } from './use-payment';

const looks: Record<Standing, { icon: Glyph; tone: Tone }> = {
  unpaid: { icon: Wallet, tone: 'amber' },
  pending: { icon: Hourglass, tone: 'amber' },
  failed: { icon: X, tone: 'red' },
  expiring: { icon: Hourglass, tone: 'neutral' },
  paid: { icon: Check, tone: 'green' },
  cancelled: { icon: Ban, tone: 'neutral' },
  refunded: { icon: Undo2, tone: 'neutral' },
};

interface PaymentStatusProps {
  checkout: Checkout;
  standing: Standing;
}

/** Where a checkout's money stands: due, paid, or on its way back. */
export function PaymentStatus({ checkout, standing }: PaymentStatusProps): ReactNode {
  const t = useStrings(payStrings);
  const { groupPlace } = useStrings(checkoutStrings);
  const common = useStrings(commonStrings);
  const { orderIds, refunded, refundPending, providerRef, stage } = checkout;
  const { icon, tone } = looks[standing];

  return (
    <>
      <Card style={styles.status}>
        <View style={[styles.disc, { backgroundColor: colors[tones[tone].ground] }]}>
          <Icon icon={icon} size={30} color={tones[tone].ink} />
        </View>
        <Text role="status" variant="title" center>
          {t.standings[standing].title}
        </Text>
        <Column gap="none" align="center">
          <Price
            amount={checkout.total}
            size="large"
            color={stage === 'payable' ? 'red' : 'text'}
          />
          <Text variant="caption" color="muted">
            {orderIds.length > 0 ? common.orders(orderIds.length) : groupPlace}
          </Text>
        </Column>
        {stage === 'payable' && <TimeLeft checkout={checkout} />}
        <Text color="muted" center>
          {t.standings[standing].hint}
        </Text>
      </Card>
      {(providerRef !== null || refunded + refundPending > 0) && (
        <Card rows>
          {refundPending > 0 && (
            <ListRow title={t.refundPending} value={formatYuan(refundPending)} />
          )}
          {refunded > 0 && <ListRow title={t.refunded} value={formatYuan(refunded)} />}
          {providerRef !== null && <ListRow title={t.reference} subtitle={providerRef} />}
        </Card>
      )}
    </>
  );
}

function TimeLeft({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useStrings(payStrings);
  const left = useTimeLeft(checkout.expiresAt, checkout.now);
  return <Badge tone="amber" icon={Clock} label={t.timeLeft(formatCountdown(left))} />;
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: space.md, padding: space.xl },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
