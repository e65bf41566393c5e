import type { Problem } from '@huoyuan/contract/calls';
import { variantOf } from '@huoyuan/domain/variants';
import { useStrings } from '../../../i18n/strings';
import { listingStrings } from '../strings';
import { editorStrings } from './strings';
import type { Editor } from './use-editor';

/** Gives the function that shows a refusal beside the field that it is about. */
export function useMarkRefused({
  form,
  images,
  video,
}: Editor): (problem: Problem<'saveProduct'>) => void {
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
