import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { observer } from 'mobx-react-lite';
import { type ComponentRef, type ReactNode, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FreshlyLoaded } from '../../data/freshly-loaded';
import { useStore } from '../../data/store';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { space, TOUCH } from '../../ui/theme';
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
import { useReveal } from './editor/use-reveal';
import { VariantsCard } from './editor/variants-card';
import type { ListingRoutes } from './routes';
import { StandingBadges } from './standing-badges';
import { listingStrings } from './strings';

export function ProductEditorScreen({
  productId,
  model,
}: ListingRoutes['ProductEditor']): ReactNode {
  const t = useStrings(editorStrings);
  return (
    <FreshlyLoaded
      title={t.editProduct}
      resource={useResource('getMerchantProduct', { productId })}
    >
      {(product) => <ProductEditor product={product} model={model} />}
    </FreshlyLoaded>
  );
}

function ProductEditor({
  product,
  model,
}: {
  product: MerchantProduct;
  model?: MerchantProduct;
}): ReactNode {
  const t = useStrings(editorStrings);
  const { newProduct } = useStrings(listingStrings);
  const editor = useEditor(product, model);
  const { form } = editor;
  const { scrollRef, reveal } = useReveal();
  const prices = useRef<ComponentRef<typeof View>>(null);
  // The form's own count misses a submit that resets it, as the save before publishing does.
  const [submitCount, countSubmit] = useReducer((count: number) => count + 1, 0);

  return (
    <Screen
      title={isUnsaved(product) ? newProduct : t.editProduct}
      scrollRef={scrollRef}
      action={<DiscardButton productId={product.id} onDiscard={() => editor.resetTo(product)} />}
      footer={<EditorFooter product={product} editor={editor} onSubmitted={countSubmit} />}
    >
      {!isUnsaved(product) && (
        <Card rows>
          <Row wrap gap="xs">
            <Row gap="xs" style={styles.badges}>
              <StandingBadges product={product} />
            </Row>
            <Button
              small
              variant="text"
              icon={ArrowDown}
              label={t.prices}
              onPress={() => reveal(prices.current, space.md)}
            />
          </Row>
        </Card>
      )}
      <Card title={t.photos}>
        <PhotoUploads ordered uploads={editor.images} />
        <Divider />
        <VideoUpload uploads={editor.video} />
      </Card>
      <DetailsCard form={form} />
      <VariantsCard form={form} adders={editor.adders} saved={savedSkus(product)} />
      <View ref={prices}>
        <PricesCard form={form} product={product} reveal={reveal} submitCount={submitCount} />
      </View>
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

const styles = StyleSheet.create({ badges: { flexGrow: 1, minHeight: TOUCH } });
