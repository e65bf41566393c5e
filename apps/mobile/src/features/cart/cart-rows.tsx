import type { CartSku } from '@huoyuan/contract/endpoints/cart';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { formatYuan } from '@huoyuan/domain/money';
import { formatRegions } from '@huoyuan/domain/postal-address';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useStore } from '../../data/store';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Divider, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Price } from '../../ui/price';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { colors, radius, space, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CartStore } from './cart-store';
import type { CartRow, GoodsEntry, LineEntry } from './cart-view';
import { cartStrings } from './strings';
import { useCartActions } from './use-cart-actions';

/** A row's fields are its props, so that a change to one line draws no other again. */
export const CartRowView = memo(function CartRowView({
  onOpen,
  ...row
}: CartRow & { onOpen: (rowId: string) => void }): ReactNode {
  switch (row.kind) {
    case 'shop':
      return <ShopRow shopName={row.shopName} />;
    case 'goods':
      return <GoodsRow goods={row} isFirst={row.isFirst} onOpen={() => onOpen(row.id)} />;
    case 'line':
      return <LineRow line={row} onOpen={() => onOpen(row.id)} />;
    case 'addRecipient':
      return <AddRecipientRow sku={row.sku} />;
    case 'end':
      return <View style={styles.end} />;
  }
});

function nameOf({ title, variant }: CartSku): string {
  return `${title} ${variant}`.trim();
}

function ShopRow({ shopName }: { shopName: string }): ReactNode {
  return (
    <Row style={[styles.slice, styles.shop]}>
      <Icon icon={Store} size={17} />
      <Text role="heading" bold numberOfLines={1}>
        {shopName}
      </Text>
    </Row>
  );
}

interface GoodsRowProps {
  goods: GoodsEntry;
  isFirst: boolean;
  onOpen: () => void;
}

function GoodsRow({ goods: { sku, wanted, fault }, isFirst, onOpen }: GoodsRowProps): ReactNode {
  const t = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const { navigate } = useNavigation();
  const cart = useStore(CartStore);
  const { remove } = useCartActions();

  return (
    <View style={[styles.slice, fault && styles.blocked]}>
      {!isFirst && <Divider />}
      <Row style={styles.goods}>
        <Touchable
          role="link"
          aria-label={sku.title}
          onPress={() => navigate('Product', { productId: sku.productId })}
        >
          <Picture uri={backend.url(sku.thumbnailPath)} size={60} />
        </Touchable>
        <Touchable onPress={onOpen} style={styles.words}>
          <Text numberOfLines={2}>{sku.title}</Text>
          {sku.variant !== '' && (
            <Row gap="xs">
              <Text variant="caption" color="muted" numberOfLines={2}>
                {sku.variant}
              </Text>
              <Icon icon={ChevronDown} size={13} color="muted" />
            </Row>
          )}
          {fault && (
            <Text variant="caption" color="amber" bold>
              {t.faults[fault](sku.stock, wanted)}
            </Text>
          )}
        </Touchable>
        {fault && fault !== 'short' ? (
          <Button
            small
            variant="soft"
            label={common.remove}
            accessibilityLabel={t.removeGoods(nameOf(sku))}
            onPress={() => remove(cart.lines.filter((line) => line.skuId === sku.id))}
          />
        ) : (
          <Price amount={sku.price} size="small" color={fault ? 'redDeep' : 'red'} />
        )}
      </Row>
    </View>
  );
}

function LineRow({ line, onOpen }: { line: LineEntry; onOpen: () => void }): ReactNode {
  const t = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const { setQuantity, chooseRecipients } = useCartActions();
  const { address, remoteFee, note } = line;

  return (
    <View style={[styles.slice, line.isBlocked && styles.blocked]}>
      <Divider />
      <Row style={styles.line}>
        <Touchable
          onPress={address ? onOpen : () => chooseRecipients(line.id)}
          style={styles.words}
        >
          {address ? (
            <>
              <Text bold>{address.name}</Text>
              <Text variant="caption" color="muted">
                {formatRegions(address)}
              </Text>
            </>
          ) : (
            <Row>
              <Icon icon={CircleAlert} size={17} color="amber" />
              <Text color="amber" bold>
                {t.chooseRecipient}
              </Text>
            </Row>
          )}
          {remoteFee > 0 && (
            <Text variant="caption" color="amber">
              {t.remoteFee(formatYuan(remoteFee))}
            </Text>
          )}
          {note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {common.note(note)}
            </Text>
          )}
        </Touchable>
        <Stepper
          // The list reuses this row for other lines, which must not inherit half-typed digits.
          key={line.id}
          label={t.quantityFor(address?.name ?? nameOf(line.sku))}
          value={line.qty}
          // Only the last unit can be taken away, so that editing 10 into 20 removes nothing.
          min={line.qty === 1 ? 0 : 1}
          max={MAX_QUANTITY}
          onChange={(qty) => setQuantity(line, qty)}
        />
      </Row>
    </View>
  );
}

function AddRecipientRow({ sku }: { sku: CartSku }): ReactNode {
  const t = useStrings(cartStrings);
  const { addRecipients } = useCartActions();
  return (
    <View style={styles.slice}>
      <Divider />
      <Touchable aria-label={t.addRecipientTo(nameOf(sku))} onPress={() => addRecipients(sku.id)}>
        <Row style={styles.add}>
          <Icon icon={UserPlus} size={17} color="red" />
          <Text color="red" bold>
            {t.addRecipient}
          </Text>
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.md, backgroundColor: colors.card },
  blocked: { backgroundColor: colors.amberSoft },
  shop: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  goods: { paddingVertical: 9 },
  line: { paddingVertical: 7 },
  words: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
  add: { minHeight: TOUCH, paddingTop: space.sm },
  end: {
    height: radius.card,
    marginBottom: 10,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
});
