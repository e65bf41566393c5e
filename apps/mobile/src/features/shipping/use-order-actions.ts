import { MAX_BATCH_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import type { OrderState } from '@huoyuan/domain/order-states';
import { type ActionOf, useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { useShareFile } from '../sheets/use-share-file';
import { shippingStrings } from './strings';

export function useAcceptOrders(): ActionOf<'acceptOrders'> {
  const t = useStrings(shippingStrings);
  const toast = useToast();
  return useAction('acceptOrders', { onDone: ({ accepted }) => toast(t.accepted(accepted)) });
}

/** Has the server write the export or the labels, and opens the share sheet on the file. */
export function usePrintout(name: 'exportOrders' | 'printLabels'): ActionOf<typeof name> {
  const t = useStrings(shippingStrings);
  const toast = useToast();
  const shareFile = useShareFile();
  return useAction(name, {
    refusals: { nothingToShip: t.nothingToShip },
    async onDone({ file, orderCount }, { orderIds }) {
      await shareFile(file);
      if (!orderIds && orderCount === MAX_BATCH_ORDERS) toast(t.onlyFirst(orderCount));
    },
  });
}

/** Words the refusal of an order that has moved on, as when its buyer has just cancelled it. */
export function useOrderMoved(): (details: { state: OrderState }) => string {
  const t = useStrings(shippingStrings);
  return ({ state }) => t.orderMoved(t.states[state]);
}
