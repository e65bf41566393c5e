import { type Markup, percentMarkup } from '@huoyuan/domain/markup';
import { useStore } from '../../data/store';
import { useAccount } from '../account/use-account';
import { SelectionStore } from './selection-store';

/** Her markup on a product, for an `observer` component: its own, or else her default. */
export function useMarkup(productId: string): Markup {
  const { defaultMarkupBp } = useAccount();
  return useStore(SelectionStore).itemOf(productId)?.markup ?? percentMarkup(defaultMarkupBp);
}
