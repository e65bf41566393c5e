import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Chip, Chips } from '../../../ui/chip';
import type { ProductForm, SkuValues } from './product-form';
import { pagesOf, type SkuPage } from './sku-pages';
import { SkuRow } from './sku-row';
import { editorStrings } from './strings';
import type { Reveal } from './use-reveal';

type Cell = `skus.${number}.${'price' | 'stock'}`;

interface SkuTableProps {
  form: ProductForm;
  skus: SkuValues[];
  stacked: boolean;
  reveal: Reveal;
  /** How many taps on Save or Publish have been answered. */
  submitCount: number;
  onGroupOffer: (row: number) => void;
}

/** The SKUs' rows, a page at a time. */
export function SkuTable({
  form,
  skus,
  stacked,
  reveal,
  submitCount,
  onGroupOffer,
}: SkuTableProps): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const { errors } = useFormState({ control: form.control });
  const [turned, turnTo] = useState<{ place: number; focus?: Cell }>({ place: 0 });
  const pages = pagesOf(skus);
  const shown = pages[turned.place] ?? pages.at(-1);

  function markedCell({ rows }: SkuPage): Cell | undefined {
    const marked = rows.find(({ row }) => errors.skus?.[row]);
    return marked && `skus.${marked.row}.${errors.skus?.[marked.row]?.price ? 'price' : 'stock'}`;
  }

  // The form can lead her only to a cell that is drawn, so a refused save turns to its page.
  const [submitsSeen, setSubmitsSeen] = useState(submitCount);
  if (submitCount !== submitsSeen) {
    setSubmitsSeen(submitCount);
    const page = pages.find(markedCell);
    if (page && page !== shown) turnTo({ place: pages.indexOf(page), focus: markedCell(page) });
  }
  const { setFocus } = form;
  useEffect(() => {
    if (turned.focus) setFocus(turned.focus);
  }, [turned, setFocus]);

  return (
    <>
      {pages.length > 1 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Chips label={t.variants}>
            {pages.map((page, place) => (
              <Chip
                key={page.label}
                label={page.label}
                icon={markedCell(page) && CircleAlert}
                selected={page === shown}
                onPress={() => turnTo({ place })}
              />
            ))}
          </Chips>
        </ScrollView>
      )}
      {shown?.rows.map(({ row, variant }) => (
        <SkuRow
          key={`${row} ${variant}`}
          form={form}
          row={row}
          reveal={reveal}
          stacked={stacked}
          name={variant || common.onlyVariant}
          onGroupOffer={() => onGroupOffer(row)}
        />
      ))}
    </>
  );
}
