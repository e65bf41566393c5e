import type { ItemDraft, Orderable } from '@huoyuan/contract/order-draft';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { type Press, Touchable } from '../../ui/touchable';
import { GoodsRow } from '../orders/parts/goods-row';
import type { Shelf } from './shelf';

interface OrderedGoodsProps {
  item: ItemDraft;
  /** The order's note, which follows its last item. */
  note: string;
  shelf: Shelf;
  /** The product that the screen already names. */
  chosen: Orderable | undefined;
  onPress: Press;
}

/** One item as it was read. Among many products, its picture is what she checks it by. */
export function OrderedGoods({ item, note, shelf, chosen, onPress }: OrderedGoodsProps): ReactNode {
  const product = shelf.product(item.productId);
  const variant = shelf.sku(item.skuId)?.variant ?? '';
  const quantity = item.qty ? `× ${item.qty}` : '';
  const labels = product && product === chosen ? [variant, quantity, note] : [note];

  return (
    <>
      {product && product !== chosen && (
        <Touchable onPress={onPress} style={styles.goods}>
          <GoodsRow
            brief
            goods={{
              title: product.customTitle ?? product.title,
              variant,
              itemCode: product.itemCode,
              image: product.thumbnailPath,
            }}
          >
            <Text bold={item.qty !== 1}>{quantity}</Text>
          </GoodsRow>
        </Touchable>
      )}
      {labels.some(Boolean) && (
        <Chips>
          {labels.filter(Boolean).map((label, index) => (
            <Chip key={index} label={label} onPress={onPress} />
          ))}
        </Chips>
      )}
    </>
  );
}

const styles = StyleSheet.create({ goods: { paddingVertical: 6 } });
