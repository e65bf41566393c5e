import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { ShopSetupSheet } from '../shop/shop-setup-sheet';
import { listingStrings } from '../strings';
import { usePublishing } from '../use-publishing';
import { editorStrings } from './strings';
import type { Editor } from './use-editor';
import { useSave } from './use-save';

interface EditorFooterProps {
  product: MerchantProduct;
  editor: Editor;
  onSubmitted: () => void;
}

export function EditorFooter({
  product: { id, status },
  editor,
  onSubmitted,
}: EditorFooterProps): ReactNode {
  const t = useStrings(editorStrings);
  const listing = useStrings(listingStrings);
  const common = useStrings(commonStrings);
  const { control } = editor.form;
  const { errors } = useFormState({ control });
  const excluded = useWatch({ control, name: 'freeShipExcludedRegions' });
  const { unpublish } = usePublishing();
  const save = useSave(id, editor);

  async function submit(publish: boolean): Promise<void> {
    save.reset();
    const added = [...editor.adders].map((add) => add());
    if (added.includes(false)) return;
    await editor.form.handleSubmit(() => save.run({ publish }))();
    onSubmitted();
  }

  // The category takes no focus, so nothing else would lead her to it.
  const unfilled = errors.category ? t.chooseCategory : t.checkFields;
  const message = save.error ?? (Object.keys(errors).length > 0 ? unfilled : undefined);
  const isOnSale = status === 'published';
  const saveLabel = status === 'draft' ? t.saveDraft : common.save;

  return (
    <>
      {message ? <Banner tone="red" message={message} /> : null}
      <Row>
        <Button
          grow
          variant="soft"
          label={isOnSale ? listing.unpublish : saveLabel}
          busy={unpublish.busy}
          disabled={save.busy}
          onPress={() => (isOnSale ? unpublish.run({ productId: id }) : submit(false))}
        />
        <Button
          grow
          label={isOnSale ? common.save : listing.publish}
          busy={save.busy}
          onPress={() => submit(!isOnSale)}
        />
      </Row>
      <ShopSetupSheet
        problem={save.problem}
        excludesRegions={excluded.length > 0}
        onSaved={() => void submit(!isOnSale)}
        onClose={save.reset}
      />
    </>
  );
}
