import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { catalogueStrings } from './strings';

/** The discount of a deal or of brand goods. It is rounded down, so that it never overstates. */
export function DiscountBadge({ product }: { product: ProductCard }): ReactNode {
  const t = useStrings(catalogueStrings);
  const { section, price, originalPrice } = product;
  const percentOff = Math.floor((100 * (originalPrice - price)) / originalPrice);
  if ((section !== 'deal' && section !== 'brand') || percentOff <= 0) return null;
  return <Badge tone={section === 'deal' ? 'solid' : 'dark'} label={t.discount(percentOff)} />;
}
