import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';

/** The units left, if the caller can approve this exchange and they are too few for it. */
export function shortStockOf({ actions, exchangeStock, qty }: ReturnRequest): number | null {
  const isShort = actions.approve === 'allowed' && exchangeStock !== null && exchangeStock < qty;
  return isShort ? exchangeStock : null;
}
