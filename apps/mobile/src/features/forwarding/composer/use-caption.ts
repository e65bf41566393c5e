import type { ForwardItem } from '@huoyuan/contract/endpoints/forwarding';
import { storefrontItemSchema } from '@huoyuan/contract/endpoints/storefront';
import { cents } from '@huoyuan/contract/fields';
import { mayNameOldPrice, repriceCaption, type WrittenCaption } from '@huoyuan/domain/caption';
import { resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import { useState } from 'react';
import { useStore } from '../../../data/store';
import { useStrings } from '../../../i18n/strings';
import { useLeaveGuard } from '../../../navigation/use-navigation';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';
import { mayStateOtherTerms, termsLine } from './terms-line';

export interface Caption {
  text: string;
  isEdited: boolean;
  /** It is an earlier post's, and she has not touched it. */
  isAsSent: boolean;
  warning: string | undefined;
  edit: (text: string) => void;
  reset: () => void;
}

/** All that a caption may tell a customer. It has no place for a shop or a cost. */
const captionFacts = storefrontItemSchema
  .pick({ title: true, pricesDiffer: true, freeShipping: true })
  .extend({ price: cents });

/**
 * A product's caption at her present price, for an `observer` component. One that is sent `again`
 * lives only on this screen, so that the product's unsent draft stays as it is.
 */
export function useCaption(
  { product, markup, customTitle }: ForwardItem,
  again?: WrittenCaption,
): Caption {
  const t = useStrings(forwardingStrings);
  const store = useStore(ForwardStore);
  const price = resalePrice(product.price, markup);
  const facts = captionFacts.parse({ ...product, title: customTitle ?? product.title, price });
  const terms = termsLine(facts, t);
  const prefilled = `${facts.title}\n${terms}`;

  const [repeated, setRepeated] = useState(again ?? null);
  const written = again ? repeated : store.draftOf(product.id);
  const text = written ? repriceCaption(written, price) : prefilled;
  const isAsSent = repeated === again;
  useLeaveGuard(repeated !== null && !isAsSent);

  function write(caption: WrittenCaption | null): void {
    if (again) setRepeated(caption);
    else store.setDraft(product.id, caption);
  }

  function warning(): string | undefined {
    if (isAsSent && mayStateOtherTerms(text, facts)) return t.checkTerms(terms);
    if (written && mayNameOldPrice(written, price)) return t.checkPrice(formatYuan(price));
  }

  return {
    text,
    isEdited: text !== prefilled,
    isAsSent,
    warning: warning(),
    edit: (typed) => write({ text: typed, price }),
    reset: () => write(null),
  };
}
