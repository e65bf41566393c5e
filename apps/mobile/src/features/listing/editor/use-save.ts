import type { Problem } from '@huoyuan/contract/calls';
import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { variantOf } from '@huoyuan/domain/variants';
import { type Action, useTask } from '../../../data/use-action';
import { useUserScope } from '../../../data/user-scope';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { useToast } from '../../../ui/overlays';
import { listingStrings } from '../strings';
import { productRules } from './product-form';
import { editorStrings } from './strings';
import type { Editor } from './use-editor';

const uploadsFailed = { code: 'uploadsFailed', message: '', details: undefined } as const;
const fieldsInvalid = { ...uploadsFailed, code: 'fieldsInvalid' } as const;

type Failure = Problem<'saveProduct'> | typeof uploadsFailed | typeof fieldsInvalid;

interface Request {
  publish: boolean;
}

/** Saves the editor's product, publishes it if asked, and marks whatever the server refuses. */
export function useSave(
  productId: string,
  editor: Editor,
): Action<Request, MerchantProduct, Failure> {
  const t = useStrings(editorStrings);
  const { refusals, published } = useStrings(listingStrings);
  const common = useStrings(commonStrings);
  const { api } = useUserScope();
  const { finish } = useNavigation();
  const toast = useToast();
  const markRefused = useMarkRefused(editor);

  return useTask<Request, MerchantProduct, Failure>(
    async ({ publish }) => {
      const videoKeys = await editor.video.finished();
      const imageKeys = await editor.images.finished();
      if (!imageKeys || !videoKeys) return { ok: false, problem: uploadsFailed };

      // Read only now, because she may have typed on while a long upload finished.
      const fields = productRules.safeParse(editor.form.getValues()).data;
      if (!fields) return { ok: false, problem: fieldsInvalid };

      const input = { ...fields, productId, imageKeys, videoKey: videoKeys[0] ?? null };
      const result = await api('saveProduct', input, { subject: productId });
      if (!result.ok) return result;
      editor.resetTo(result.value);
      return publish ? api('publishProduct', { productId }) : result;
    },
    {
      inline: true,
      refusals: {
        ...refusals,
        fieldsInvalid: t.checkFields,
        uploadsFailed: t.uploadsFailed,
        uploadsMissing: t.uploadsMissing,
        stockChanged: t.stockChanged,
      },
      onProblem: markRefused,
      onDone(_product, { publish }) {
        toast(publish ? published : common.saved);
        finish();
      },
    },
  );
}

function useMarkRefused({ form, images, video }: Editor): (problem: Failure) => void {
  const t = useStrings(editorStrings);
  const { refusals } = useStrings(listingStrings);

  /** Marks a cell in the row of each SKU, and goes to the first. */
  function markRows<Sku extends { variant: string }>(
    skus: Sku[],
    column: 'price' | 'stock',
    messageOf: (sku: Sku, row: number) => string,
  ): void {
    const variants = form.getValues('skus').map(({ attrs }) => variantOf(attrs));
    skus.forEach((sku, place) => {
      const row = variants.indexOf(sku.variant);
      if (row < 0) return;
      const error = { message: messageOf(sku, row) };
      form.setError(`skus.${row}.${column}`, error, { shouldFocus: place === 0 });
    });
  }

  /** Her count is replaced, so that a second tap on Save cannot bring sold units back either. */
  function takeStock({ stock }: { stock: number }, row: number): string {
    const typed = form.getValues(`skus.${row}.stock`) ?? 0;
    form.setValue(`skus.${row}.stock`, stock);
    form.setValue(`skus.${row}.stockSeen`, stock);
    return t.stockNow(stock, typed);
  }

  return (problem) => {
    switch (problem.code) {
      case 'dealPriceTooHigh':
      case 'brandPriceTooLow':
      case 'groupPriceNotLower':
      case 'groupPriceTooLow':
        return markRows(problem.details.skus, 'price', () => refusals[problem.code]);
      case 'revealsSupplier': {
        const { title, skus } = problem.details;
        markRows(skus, 'price', ({ kind }) => t.reveals[kind]);
        if (title) form.setError('title', { message: t.reveals[title] }, { shouldFocus: true });
        return;
      }
      case 'stockChanged':
        return markRows(problem.details.skus, 'stock', takeStock);
      case 'uploadsMissing':
        return [images, video].forEach((uploads) => uploads.sendAgain(problem.details.keys));
      default:
    }
  };
}
