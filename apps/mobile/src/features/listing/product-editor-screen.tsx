import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PhotoUploads } from '../media/photo-uploads';
import { VideoUpload } from '../media/video-upload';
import { DraftStore } from './draft-store';
import { DetailsCard } from './editor/details-card';
import { EditorFooter } from './editor/editor-footer';
import { PricesCard } from './editor/prices-card';
import { isUnsaved, savedSkus } from './editor/product-form';
import { editorStrings } from './editor/strings';
import { TermsCard } from './editor/terms-card';
import { useEditor } from './editor/use-editor';
import { VariantsCard } from './editor/variants-card';
import { FreshlyLoaded } from './freshly-loaded';
import type { ListingRoutes } from './routes';
import { StandingBadges } from './standing-badges';
import { listingStrings } from './strings';

export function ProductEditorScreen({ productId }: ListingRoutes['ProductEditor']): ReactNode {
  const t = useStrings(editorStrings);
  return (
    <FreshlyLoaded
      title={t.editProduct}
      resource={useResource('getMerchantProduct', { productId })}
    >
      {(product) => <ProductEditor product={product} />}
    </FreshlyLoaded>
  );
}

function ProductEditor({ product }: { product: MerchantProduct }): ReactNode {
  const t = useStrings(editorStrings);
  const { newProduct } = useStrings(listingStrings);
  const editor = useEditor(product);
  const { form } = editor;
  const isFlagged = product.isBrand || product.dealDays.length > 0;

  return (
    <Screen
      title={isUnsaved(product) ? newProduct : t.editProduct}
      action={<DiscardButton productId={product.id} onDiscard={() => editor.resetTo(product)} />}
      footer={<EditorFooter product={product} editor={editor} />}
    >
      {!isUnsaved(product) && (
        <Card>
          <Row wrap>
            <StandingBadges product={product} />
            {isFlagged && (
              <Text variant="caption" color="muted">
                {t.flagsHint}
              </Text>
            )}
          </Row>
        </Card>
      )}
      <Card title={t.photos}>
        <PhotoUploads ordered uploads={editor.images} />
        <Divider />
        <VideoUpload uploads={editor.video} />
      </Card>
      <DetailsCard form={form} />
      <VariantsCard form={form} saved={savedSkus(product)} />
      <PricesCard form={form} product={product} />
      <TermsCard form={form} />
    </Screen>
  );
}

interface DiscardButtonProps {
  productId: string;
  onDiscard: () => void;
}

const DiscardButton = observer(function DiscardButton({
  productId,
  onDiscard,
}: DiscardButtonProps): ReactNode {
  const t = useStrings(editorStrings);
  const confirm = useConfirm();
  const { drafts } = useStore(DraftStore);

  async function discard(): Promise<void> {
    if (await confirm({ title: t.discardQuestion, confirmLabel: t.discard })) onDiscard();
  }

  return drafts.has(productId) && <Button variant="text" label={t.discard} onPress={discard} />;
});
