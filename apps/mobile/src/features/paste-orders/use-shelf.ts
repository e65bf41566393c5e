import type { Orderable } from '@huoyuan/contract/order-draft';
import { useMemo, useState } from 'react';
import { useStore } from '../../data/store';
import { OrderListStore } from './order-list-store';
import { rowsNaming } from './read-goods';
import { createShelf, type Shelf } from './shelf';

/** Her own products, and those that she finds meanwhile. A find settles every message that names it. */
export function useShelf(hers: Orderable[]): Shelf {
  const list = useStore(OrderListStore);
  const [found, setFound] = useState<Orderable[]>([]);

  return useMemo(() => {
    const products = [...found.filter(({ id }) => !hers.some((own) => own.id === id)), ...hers];
    return createShelf(products, (product) => {
      setFound([product, ...found]);
      list.put(rowsNaming(product, list.pasted, products));
    });
  }, [list, hers, found]);
}
