import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Picks } from '../../data/use-picks';
import { type Press, Touchable } from '../../ui/touchable';

interface PickableProps {
  product: ProductCard;
  picks: Picks<ProductCard>;
  onPress: Press;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A product's tap area, which is a checkbox while she picks several. A long press starts that. */
export function Pickable({ product, picks, onPress, ...rest }: PickableProps): ReactNode {
  const toggle = (): void => picks.toggle(product);
  return picks.isOpen ? (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={picks.has(product)}
      onPress={toggle}
      onLongPress={toggle}
    />
  ) : (
    <Touchable {...rest} onPress={onPress} onLongPress={toggle} />
  );
}
