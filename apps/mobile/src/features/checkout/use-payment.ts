import type { Problem } from '@huoyuan/contract/calls';
import type { Checkout } from '@huoyuan/contract/endpoints/checkout';
import { SECOND } from '@huoyuan/domain/time';
import { useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useAction } from '../../data/use-action';
import { type Resource, useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { useToast } from '../../ui/overlays';
import { useOnce } from '../../ui/use-once';
import { payStrings } from './strings';

/** How often the provider is asked while a result is awaited, in case its notification is lost. */
const ASK_EVERY = 3 * SECOND;

export type Standing = keyof (typeof payStrings)['en']['standings'];

export interface Payment {
  resource: Resource<Checkout, Problem<'getCheckout'>>;
  /** Whether this screen has sent her to the provider. */
  wasSent: boolean;
  start: () => Promise<unknown>;
  starting: boolean;
  error: string | undefined;
}

/** Follows a checkout, and sends her to the provider. Only the server ever says that it is paid. */
export function usePayment(checkoutId: string, atOnce: boolean): Payment {
  const t = useStrings(payStrings);
  const { links } = usePorts();
  const { isOpen } = useNavigation();
  const toast = useToast();
  const [wasSent, setWasSent] = useState(false);

  const resource = useResource(
    'getCheckout',
    { checkoutId },
    { refreshOn: ['checkoutChanged', 'ordersChanged'] },
  );
  // Apart from the checkout, so that a silent provider never keeps it off the screen. Like any
  // resource, it is fetched again when she returns to the app.
  const asked = useResource(
    'confirmPayment',
    { checkoutId },
    {
      enabled: resource.data?.actions.cancel === 'allowed',
      pollMs: wasSent ? ASK_EVERY : undefined,
    },
  );
  const { refresh } = resource;
  useEffect(() => {
    if (asked.data) void refresh();
  }, [asked.data, refresh]);

  const start = useAction('startPayment', {
    inline: true,
    refusals: t.payRefusals,
    changes: ['getCheckout', 'confirmPayment'],
    onDone: ({ payUrl }) =>
      isOpen() &&
      links.open(payUrl).then(
        () => setWasSent(true),
        () => toast(t.cannotOpen),
      ),
  });
  useOnce(resource.data !== undefined, () => {
    if (atOnce && resource.data?.actions.pay === 'allowed') void start.run({ checkoutId });
  });

  return {
    resource,
    wasSent,
    start: () => start.run({ checkoutId }),
    starting: start.busy,
    error: start.error,
  };
}

export function standingOf({ stage, paymentState }: Checkout, wasSent: boolean): Standing {
  if (paymentState === 'refunded') return 'refunded';
  if (stage !== 'payable') return stage;
  if (paymentState === 'failed') return 'failed';
  return wasSent ? 'pending' : 'unpaid';
}
