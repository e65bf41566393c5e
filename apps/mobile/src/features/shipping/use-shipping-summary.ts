import type { Output } from '@huoyuan/contract/calls';
import { useResource } from '../../data/use-resource';
import { useAccount } from '../account/use-account';

const NONE = { toShip: 0, unaccepted: 0, late: 0 };

/** How many orders wait to be shipped. A reseller has none. */
export function useShippingSummary(): Output<'getShippingSummary'> {
  const enabled = useAccount().role === 'merchant';
  return (
    useResource('getShippingSummary', {}, { enabled, refreshOn: ['ordersChanged'] }).data ?? NONE
  );
}
