import type { ForwardItem } from '@huoyuan/contract/endpoints/forwarding';
import { storefrontItemSchema } from '@huoyuan/contract/endpoints/storefront';
import { cents } from '@huoyuan/contract/fields';
import { mayNameOldPrice, repriceCaption } from '@huoyuan/domain/caption';
import { resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import type { z } from 'zod';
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

/** All that a caption may tell a customer. It has no place for a shop or a cost. */
const captionFacts = storefrontItemSchema
  .pick({ title: true, pricesDiffer: true, freeShipping: true })
  .extend({ price: cents });

function captionOf(
  facts: z.output<typeof captionFacts>,
  t: (typeof forwardingStrings)['en'],
): string {
  const amount = formatYuan(facts.price);
  const shipping = facts.freeShipping ? t.freeShipping : t.mostlyFreeShipping;
  return `${facts.title}\n${facts.pricesDiffer ? t.from(amount) : amount} ${shipping}`;
}

/** A product's caption at her present price, for an `observer` component. */
export function useCaption({ product, markup, customTitle }: ForwardItem): Caption {
  const t = useStrings(forwardingStrings);
  const store = useStore(ForwardStore);
  const price = resalePrice(product.price, markup);
  const title = customTitle ?? product.title;
  const prefilled = captionOf(captionFacts.parse({ ...product, title, price }), t);

  const draft = store.draftOf(product.id);
  const text = draft ? repriceCaption(draft, price) : prefilled;
  return {
    text,
    isEdited: text !== prefilled,
    warning: draft && mayNameOldPrice(draft, price) ? t.checkPrice(formatYuan(price)) : undefined,
    edit: (typed) => store.setDraft(product.id, { text: typed, price }),
    reset: () => store.setDraft(product.id, null),
  };
}
