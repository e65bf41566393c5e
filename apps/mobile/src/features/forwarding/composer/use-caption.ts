import type { ForwardItem } from '@huoyuan/contract/endpoints/forwarding';
import { mayNameOldPrice, repriceCaption } from '@huoyuan/domain/caption';
import { resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import { useStore } from '../../../data/store';
import { useStrings } from '../../../i18n/strings';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';

export interface Caption {
  text: string;
  isEdited: boolean;
  warning: string | undefined;
  edit: (text: string) => void;
  reset: () => void;
}

/** A product's caption at her present price, for an `observer` component. */
export function useCaption({ product, markup, customTitle }: ForwardItem): Caption {
  const t = useStrings(forwardingStrings);
  const store = useStore(ForwardStore);
  const price = resalePrice(product.price, markup);
  const amount = formatYuan(price);
  const shipping = product.freeShipping ? t.freeShipping : t.mostlyFreeShipping;
  const offer = `${product.pricesDiffer ? t.from(amount) : amount} ${shipping}`;
  const prefilled = `${customTitle ?? product.title}\n${offer}`;

  const draft = store.draftOf(product.id);
  const text = draft ? repriceCaption(draft, price) : prefilled;
  return {
    text,
    isEdited: text !== prefilled,
    warning: draft && mayNameOldPrice(draft, price) ? t.checkPrice(amount) : undefined,
    edit: (typed) => store.setDraft(product.id, { text: typed, price }),
    reset: () => store.setDraft(product.id, null),
  };
}
