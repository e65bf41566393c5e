import type { Address } from '@huoyuan/contract/address';
import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { idsOf } from '@huoyuan/domain/collections';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useToast } from '../../ui/overlays';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { useRecipientPicker } from '../addresses/use-recipient-picker';
import { CartStore } from './cart-store';
import { ChosenSku } from './chosen-sku';
import { cartStrings } from './strings';
import { VariantPicker } from './variant-picker';

interface AddToCartSheetProps {
  product: Product;
  onClose: () => void;
}

/** Render it only while it is open. It steps aside for the recipient picker, and keeps her choices. */
export function AddToCartSheet({ product, onClose }: AddToCartSheetProps): ReactNode {
  const t = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const focused = useIsFocused();
  const { navigate } = useNavigation();
  const pickRecipients = useRecipientPicker();
  const { skus } = product;
  const [skuId, setSkuId] = useState(skus.length === 1 ? skus[0]?.id : undefined);
  const [qty, setQty] = useState(1);
  const [recipients, setRecipients] = useState<Address[]>([]);

  const add = useTask(useStore(CartStore).add, {
    refusals: t.refusals,
    inline: true,
    onDone() {
      onClose();
      toast(t.added, { action: { label: t.viewCart, onPress: () => navigate('Cart') } });
    },
  });

  const sku = skus.find(({ id }) => id === skuId);
  const addressIds = recipients.length > 0 ? idsOf(recipients) : [null];
  const isShort = sku !== undefined && qty * addressIds.length > sku.stock;

  return (
    <Sheet
      title={t.addToCart}
      visible={focused}
      onClose={onClose}
      error={add.error}
      footer={
        <>
          {isShort && <Banner message={t.onlyLeft(sku.stock)} />}
          <Button
            label={t.addToCart}
            disabled={!sku || isShort}
            busy={add.busy}
            onPress={() =>
              sku && add.run(addressIds.map((addressId) => ({ skuId: sku.id, qty, addressId })))
            }
          />
        </>
      }
    >
      <ChosenSku product={product} skuId={skuId} />
      <VariantPicker skus={skus} skuId={skuId} onChange={setSkuId} />
      <Column gap="none">
        <Divider />
        <ListRow
          title={recipients.length > 1 ? t.quantityEach : common.quantity}
          control={
            <Stepper label={common.quantity} value={qty} max={MAX_QUANTITY} onChange={setQty} />
          }
        />
        <Divider />
        <ListRow
          icon={UserPlus}
          title={t.recipients}
          subtitle={common.list(recipients.map(({ name }) => name)) || t.recipientsLater}
          onPress={() =>
            pickRecipients({
              multiple: true,
              initial: recipients,
              onPick: setRecipients,
              onNone: () => setRecipients([]),
            })
          }
        />
      </Column>
    </Sheet>
  );
}
