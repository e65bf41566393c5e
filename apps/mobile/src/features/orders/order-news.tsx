import type { Order } from '@huoyuan/contract/endpoints/orders';
import { stepPhrase } from '@huoyuan/domain/customer-parcel';
import { formatYuan } from '@huoyuan/domain/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { type Glyph, Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Color } from '../../ui/theme';
import { ordersStrings } from './strings';

const NO_BREAK_SPACE = '\u00A0';

/** What she would be asked about: where the parcel is or why there is none, and any refund. */
export function OrderNews({ order }: { order: Order }): ReactNode {
  const t = useStrings(ordersStrings);
  const language = useLanguage();
  const { cancelReason, latestStep, dispatchBy, late, refundPending, refunded } = order;

  function whereabouts(): LineProps {
    if (cancelReason) return { icon: CircleX, text: t.cancelReasons[cancelReason] };
    if (latestStep) {
      const time = formatDateTime(latestStep.time, language).replaceAll(' ', NO_BREAK_SPACE);
      return {
        icon: Truck,
        text: `${stepPhrase(latestStep, language)} · ${time}`,
        color: latestStep.kind === 'problem' ? 'amber' : 'text',
      };
    }
    if (!dispatchBy) return { icon: Clock, text: t.unpaidHint };
    const deadline = formatDateTime(dispatchBy, language);
    return late
      ? { icon: Clock, text: t.wasDue(deadline), color: 'amber' }
      : { icon: Clock, text: t.shipsBy(deadline) };
  }

  return (
    <>
      <Line {...whereabouts()} />
      {refundPending > 0 && (
        <Line icon={Clock} color="amber" text={t.refunding(formatYuan(refundPending))} />
      )}
      {refunded > 0 && (
        <Line icon={CircleCheck} color="green" text={t.refunded(formatYuan(refunded))} />
      )}
    </>
  );
}

interface LineProps {
  icon: Glyph;
  text: string;
  color?: Color;
}

function Line({ icon, text, color = 'muted' }: LineProps): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size={16} color={color} />
      <Text grow variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
