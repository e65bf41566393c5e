import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Tag } from '../../ui/badge';
import { catalogueStrings } from './strings';

interface DiscountBadgeProps {
  product: ProductCard;
  style?: StyleProp<TextStyle>;
}

/** The discount of a deal or of brand goods. It is rounded down, so that it never overstates. */
export function DiscountBadge({ product, style }: DiscountBadgeProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const { section, price, originalPrice } = product;
  const percentOff = Math.floor((100 * (originalPrice - price)) / originalPrice);
  if ((section !== 'deal' && section !== 'brand') || percentOff <= 0) return null;
  return (
    <Tag
      tone={section === 'deal' ? 'solid' : 'dark'}
      label={t.discount(percentOff)}
      style={style}
    />
  );
}
