import type { StorefrontVariant } from '@huoyuan/contract/endpoints/storefront';
import type { Language } from '@huoyuan/domain/language';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { PageRoute } from '../http/serve-page';
import { imagePath, itemAddress, itemPath, storefrontPath } from './links';
import { drawOffer, SHARED_CSS, WORDS } from './page-parts';
import { findOwner, loadShownItems, loadVariants } from './shown-goods';

const CSS = `${SHARED_CSS}
img { aspect-ratio: auto 1; border-radius: 12px }
h1 { font-size: 18px }
header .price { font-size: 26px }
nav a { display: block; padding: 11px 4px; color: inherit; font-weight: 700; text-decoration: none }
li { display: flex; justify-content: space-between; gap: 12px; padding: 8px 0; border-top: 1px solid var(--line) }
li p { display: flex; flex: none; flex-direction: row-reverse; align-items: center; gap: 6px }
li .price { font-size: 15px }
`;

export const itemPage: PageRoute<{ key: string; itemId: string }> = {
  path: itemPath(':key', ':itemId'),
  input: itemAddress,
  async render({ db, language }, { key, itemId }) {
    const owner = await findOwner(db, key);
    if (!owner) return null;
    const [item] = await loadShownItems(db, owner, { itemId });
    if (!item) return null;
    const variants = await loadVariants(db, item);

    const t = WORDS[language];
    const [cover, ...pictures] = Array.from({ length: item.imageCount }, (_, place) => {
      const source = imagePath(key, itemId, place);
      return html`<img src="${source}" alt="${t.picture(place + 1)}" loading="lazy" />`;
    });
    const body = html`<nav><a href="${storefrontPath(key)}">‹ ${owner.name}</a></nav>
      ${cover}
      <header class="card">
        ${drawOffer(item, language)}
        <h1>${item.title}</h1>
        <p>
          <span class="tag">${item.freeShipping ? t.freeShipping : t.mostlyFreeShipping}</span>
          ${item.returnsAllowed ? html`<span class="tag">${t.returns}</span>` : null}
        </p>
        <p class="muted">${t.howToOrder}</p>
      </header>
      ${drawVariants(variants, language)} ${pictures}
      <a class="button" href="${storefrontPath(key)}">${t.all}</a>`;
    return { title: item.title, body, css: CSS };
  },
};

/** Goods of one kind have a single variant without a name, and so nothing to list. */
function drawVariants(variants: StorefrontVariant[], language: Language): SafeHtml | null {
  if (variants.every(({ variant }) => variant === '')) return null;
  return html`<section class="card">
    <h2>${WORDS[language].variants}</h2>
    <ul>
      ${variants.map((sku) => html`<li>${sku.variant} ${drawOffer(sku, language)}</li>`)}
    </ul>
  </section>`;
}
