import type { CartSku } from '@huoyuan/contract/endpoints/cart';
import { idsOf } from '@huoyuan/domain/collections';
import { type ReactNode, useState } from 'react';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { CartStore } from './cart-store';
import { EditSheet } from './edit-sheet';
import { cartStrings } from './strings';
import { Variants } from './variants';

/** Changes the variant for every recipient of a SKU at once, as when it has sold out. */
export function GoodsSheet({ sku, onClose }: { sku: CartSku; onClose: () => void }): ReactNode {
  const t = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const cart = useStore(CartStore);
  const [lines] = useState(() => cart.lines.filter((line) => line.skuId === sku.id));
  const [skuId, setSkuId] = useState<string | undefined>(sku.id);
  const change = useTask(cart.changeVariant, {
    refusals: t.refusals,
    inline: true,
    onDone: onClose,
  });

  return (
    <EditSheet
      title={common.variant}
      lines={lines}
      change={change}
      onSave={skuId === undefined ? undefined : () => change.run({ lineIds: idsOf(lines), skuId })}
      onClose={onClose}
    >
      <Variants of={sku} skuId={skuId} onChange={setSkuId} />
      {lines.length > 1 && <Banner tone="neutral" message={t.appliesTo(lines.length)} />}
    </EditSheet>
  );
}
