import type { CartSku } from '@huoyuan/contract/endpoints/cart';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Skeleton } from '../../ui/skeleton';
import { ChosenSku } from './chosen-sku';
import { cartStrings } from './strings';
import { VariantPicker } from './variant-picker';

interface VariantsProps {
  of: CartSku;
  skuId: string | undefined;
  onChange: (skuId: string | undefined) => void;
}

export function Variants({ of: { productId }, skuId, onChange }: VariantsProps): ReactNode {
  const t = useStrings(cartStrings);
  const resource = useResource('getProduct', { productId }, { offline: true });
  if (resource.problem?.code === 'notFound') return <Banner message={t.faults.withdrawn()} />;
  return (
    <Loaded resource={resource} skeleton={<Skeleton rows={2} />}>
      {(product) => (
        <>
          <ChosenSku product={product} skuId={skuId} />
          <VariantPicker skus={product.skus} skuId={skuId} onChange={onChange} />
        </>
      )}
    </Loaded>
  );
}
