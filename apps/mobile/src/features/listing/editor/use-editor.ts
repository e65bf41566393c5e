import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_IMAGES, type MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { reaction } from 'mobx';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from '../../../data/store';
import { useUserScope } from '../../../data/user-scope';
import { useStrings } from '../../../i18n/strings';
import type { UploadTarget } from '../../media/send-file';
import type { UploadList } from '../../media/upload-list';
import { useUploads } from '../../media/use-uploads';
import { DraftStore } from '../draft-store';
import type { Adders } from './add-field';
import { contentOf, draftLike, draftOf, withDraft } from './draft';
import { type ProductForm, productRules } from './product-form';
import { editorStrings } from './strings';

export interface Editor {
  form: ProductForm;
  images: UploadList;
  video: UploadList;
  adders: Adders;
  /** Shows a product as the server has it, and forgets the draft. */
  resetTo: (product: MerchantProduct) => void;
}

/** The editor's form and uploads. Every change goes into the product's draft as it is made. */
export function useEditor(product: MerchantProduct, model?: MerchantProduct): Editor {
  const { usualOptions } = useStrings(editorStrings);
  const { api } = useUserScope();
  const store = useStore(DraftStore);
  const productId = product.id;

  const [opened] = useState(() => {
    const saved = contentOf(product, usualOptions);
    const preset = model && draftLike(model);
    const { images, video, ...values } = withDraft(saved, store.drafts.get(productId) ?? preset);
    return { saved, preset, images, video, values };
  });
  const saved = useRef(opened.saved);
  const [adders] = useState<Adders>(() => new Set());

  const form = useForm({ resolver: zodResolver(productRules), defaultValues: opened.values });
  const requestGrant: UploadTarget['requestGrant'] = (file) =>
    api('requestProductUpload', { productId, file }, { changes: [] });
  const images = useUploads({ requestGrant, limit: MAX_IMAGES, saved: opened.images });
  const video = useUploads({ requestGrant, limit: 1, saved: opened.video });

  useEffect(() => {
    function keepDraft(): void {
      const shown = { ...form.getValues(), images: images.saved, video: video.saved };
      const isAsPreset = opened.preset && !draftOf(withDraft(opened.saved, opened.preset), shown);
      store.set(productId, isAsPreset ? undefined : draftOf(saved.current, shown));
    }
    const stops = [
      form.subscribe({ formState: { values: true }, callback: keepDraft }),
      reaction(() => JSON.stringify([images.saved, video.saved]), keepDraft),
    ];
    return () => stops.forEach((stop) => stop());
  }, [form, images, video, store, productId, opened]);

  function resetTo(latest: MerchantProduct): void {
    saved.current = contentOf(latest, usualOptions);
    const { images: savedImages, video: savedVideo, ...values } = saved.current;
    form.reset(values, { keepIsSubmitted: true, keepFieldsRef: true });
    images.reset(savedImages);
    video.reset(savedVideo);
    store.set(productId, undefined);
  }

  return { form, images, video, adders, resetTo };
}
