import { type Markup, percentMarkup, resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import { canForward } from '@huoyuan/domain/selection';
import type { Actor } from '../server/actor';
import type { DemoProduct } from './listing';

const MARKUPS: Markup[] = [
  percentMarkup(3000),
  { markupType: 'fixed', markupValue: 2000 },
  percentMarkup(2000),
];

/** What each product that she forwarded has gone up by since. */
const PRICE_RISES = [0, 500, 0, -300];

/** Gives her a selection, some of it forwarded. Her storefront stays off. */
export async function loadSelection(reseller: Actor, products: DemoProduct[]): Promise<void> {
  const chosen = products.filter((_product, place) => place % 5 === 3);
  const { items } = await reseller.call('addToSelection', {
    items: chosen.map(({ id, title }, place) => ({
      productId: id,
      markup: MARKUPS[place % MARKUPS.length],
      customTitle: place === 0 ? `【自留款】${title}` : null,
    })),
  });

  const forwarded = items.filter(canForward).slice(0, PRICE_RISES.length);
  for (const [place, { product, markup, customTitle }] of forwarded.entries()) {
    const supplierPrice = product.price - (PRICE_RISES[place] ?? 0);
    const herPrice = resalePrice(supplierPrice, markup);
    await reseller.call('recordForward', {
      productId: product.id,
      mode: place % 2 === 0 ? 'merged' : 'nine',
      caption: `${customTitle ?? product.title}\n${formatYuan(herPrice)} 今天下单，两天内发货`,
      supplierPrice,
      resalePrice: herPrice,
    });
  }
}
