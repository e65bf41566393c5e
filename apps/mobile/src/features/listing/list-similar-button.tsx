import type { Problem } from '@huoyuan/contract/calls';
import type { ReactNode } from 'react';
import { useTask } from '../../data/use-action';
import { useUserScope } from '../../data/user-scope';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import type { ListingRoutes } from './routes';
import { listingStrings } from './strings';

/** Opens the editor on a new product that is filled in after this one. */
export function ListSimilarButton({ productId }: { productId: string }): ReactNode {
  const t = useStrings(listingStrings);
  const { api } = useUserScope();
  const { navigate } = useNavigation();

  const create = useTask<string, ListingRoutes['ProductEditor'], Problem<'getMerchantProduct'>>(
    async (modelId) => {
      const model = await api('getMerchantProduct', { productId: modelId });
      if (!model.ok) return model;
      const created = await api('createProduct', {}, { changes: [] });
      if (!created.ok) return created;
      return { ok: true, value: { ...created.value, model: model.value } };
    },
    { onDone: (created) => navigate('ProductEditor', created) },
  );

  return (
    <Button
      small
      variant="neutral"
      label={t.listSimilar}
      busy={create.busy}
      onPress={() => create.run(productId)}
    />
  );
}
