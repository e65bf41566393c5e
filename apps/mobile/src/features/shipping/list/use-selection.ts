import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { useCallback, useState } from 'react';

export interface Selection {
  orders: MerchantOrder[];
  has: (order: MerchantOrder) => boolean;
  toggle: (order: MerchantOrder) => void;
  /** Takes the orders as the list now has them. One that has left it could no longer be unticked. */
  follow: (listed: MerchantOrder[]) => void;
  clear: () => void;
}

function holds(orders: MerchantOrder[], { id }: MerchantOrder): boolean {
  return orders.some((order) => order.id === id);
}

export function useSelection(): Selection {
  const [orders, setOrders] = useState<MerchantOrder[]>([]);
  const follow = useCallback(
    (listed: MerchantOrder[]) =>
      setOrders((now) => (now.length ? listed.filter((order) => holds(now, order)) : now)),
    [],
  );

  return {
    orders,
    has: (order) => holds(orders, order),
    toggle: (order) =>
      setOrders((now) =>
        holds(now, order) ? now.filter(({ id }) => id !== order.id) : [...now, order],
      ),
    follow,
    clear: () => setOrders([]),
  };
}
