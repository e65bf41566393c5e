import type { MerchantProductRow } from '@huoyuan/contract/endpoints/listing';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/icon-button';
import { useToast } from '../../ui/overlays';
import { DraftStore } from './draft-store';
import { savedSkus } from './editor/product-form';
import { editorStrings } from './editor/strings';
import { listingStrings } from './strings';

export function DeleteDraftButton({ product }: { product: MerchantProductRow }): ReactNode {
  const t = useStrings(listingStrings);
  const { uploadsMissing, stockChanged } = useStrings(editorStrings);
  const toast = useToast();
  const store = useStore(DraftStore);
  const saveBack = useAction('saveProduct', {
    refusals: { ...t.refusals, uploadsMissing, stockChanged },
  });
  const deletion = useAction('deleteDraft', {
    refusals: { notADraft: t.notADraft },
    onDone(deleted, { productId }) {
      const unsavedEdits = store.drafts.get(productId);
      store.set(productId, undefined);
      toast(t.draftDeleted, {
        undo() {
          store.set(productId, unsavedEdits);
          return saveBack.run({ ...deleted, productId, skus: savedSkus(deleted) });
        },
      });
    },
  });

  return (
    <IconButton
      icon={Trash}
      variant="muted"
      label={t.deleteDraft}
      onPress={() => deletion.run({ productId: product.id })}
    />
  );
}
