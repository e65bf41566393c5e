import { storeOf } from '../../data/store';
import { useUserScope } from '../../data/user-scope';
import { useAccount } from '../account/use-account';
import { CartStore } from './cart-store';

/** The number on the cart's badge, for an `observer` component. A merchant has no cart. */
export function useCartCount(): number {
  const scope = useUserScope();
  return useAccount().role === 'reseller' ? storeOf(scope, CartStore).count : 0;
}
