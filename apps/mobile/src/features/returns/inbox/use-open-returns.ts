import type { Output } from '@huoyuan/contract/calls';
import { useResource } from '../../../data/use-resource';
import { useAccount } from '../../account/use-account';

const NONE = { toAnswer: 0, toReceive: 0, toSend: 0 };

/** How many requests wait at each stage. A reseller has none. */
export function useOpenReturns(): Output<'countOpenReturns'> {
  const enabled = useAccount().role === 'merchant';
  return (
    useResource('countOpenReturns', {}, { enabled, refreshOn: ['ordersChanged'] }).data ?? NONE
  );
}
