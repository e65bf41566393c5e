import type { Language } from '@huoyuan/domain/language';
import { type Cents, formatYuan } from '@huoyuan/domain/money';
import { html, type SafeHtml } from '@remix-run/html-template';

export const WORDS = {
  en: {
    howToOrder: 'To order, send me a screenshot in WeChat.',
    empty: 'Nothing here yet. Please look again later.',
    more: 'More goods',
    all: 'All goods',
    from: (price: string): SafeHtml => html`<small>from</small> ${price}`,
    askPrice: 'Ask for the price',
    soldOut: 'Sold out',
    freeShipping: 'Free shipping',
    mostlyFreeShipping: 'Free shipping, except remote regions',
    returns: '7-day returns',
    variants: 'Options',
    picture: (place: number): string => `Picture ${place}`,
  },
  zh: {
    howToOrder: '看中哪款，截图发我微信即可下单。',
    empty: '还没有上架商品，晚点再来看看吧。',
    more: '更多商品',
    all: '全部商品',
    from: (price: string): SafeHtml => html`${price} <small>起</small>`,
    askPrice: '价格请私聊',
    soldOut: '已售罄',
    freeShipping: '包邮',
    mostlyFreeShipping: '包邮（偏远地区除外）',
    returns: '7 天无理由退换',
    variants: '规格',
    picture: (place: number): string => `第 ${place} 张图`,
  },
};

export const SHARED_CSS = `
img { display: block; width: 100%; background: var(--line) }
.price { color: var(--red); font-size: 18px }
small { font-size: 12px }
.tag { padding: 2px 6px; border-radius: 6px; background: #f1eeeb; color: var(--muted); font-size: 12px; white-space: nowrap }
`;

interface Offer {
  price: Cents | null;
  pricesDiffer?: boolean;
  soldOut: boolean;
}

export function drawOffer({ price, pricesDiffer, soldOut }: Offer, language: Language): SafeHtml {
  const t = WORDS[language];
  const tag = soldOut ? html`<span class="tag">${t.soldOut}</span>` : null;
  if (price === null) return html`<p><span class="muted">${t.askPrice}</span> ${tag}</p>`;
  const amount = pricesDiffer ? t.from(formatYuan(price)) : formatYuan(price);
  return html`<p><strong class="price">${amount}</strong> ${tag}</p>`;
}
