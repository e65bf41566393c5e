import type { StorefrontItem } from '@huoyuan/contract/endpoints/storefront';
import { id } from '@huoyuan/contract/fields';
import type { Language } from '@huoyuan/domain/language';
import { html, type SafeHtml } from '@remix-run/html-template';
import { toPage } from '../database/paging';
import type { PageRoute } from '../http/serve-page';
import { imagePath, itemPath, storefrontAddress, storefrontPath } from './links';
import { drawOffer, SHARED_CSS, WORDS } from './page-parts';
import { findOwner, loadShownItems } from './shown-goods';

const CSS = `${SHARED_CSS}
ul { display: grid; grid-template-columns: 1fr 1fr; gap: 10px }
li a { display: flex; flex-direction: column; height: 100%; overflow: hidden; border-radius: 12px;
  background: #fff; color: inherit; text-decoration: none }
li img { aspect-ratio: 1; object-fit: cover }
li h2 { margin: 8px 10px 2px; font-size: 14px; font-weight: 400; overflow: hidden;
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }
li .price { font-size: min(18px, 4.6vw) }
li p { margin-top: auto; padding: 0 10px 10px }
`;

export const storefrontPage: PageRoute<{ key: string; after?: string }> = {
  path: storefrontPath(':key'),
  input: storefrontAddress.extend({ after: id.optional() }),
  async render({ db, language }, { key, after }) {
    const owner = await findOwner(db, key);
    if (!owner) return null;
    const shown = await loadShownItems(db, owner, { after });
    const { items, nextCursor } = toPage(shown, (last) => last.id);

    const t = WORDS[language];
    const body = html`<header class="card">
        <h1>${owner.name}</h1>
        <p class="muted">${items.length > 0 ? t.howToOrder : t.empty}</p>
      </header>
      <ul>
        ${items.map((item) => drawTile(key, item, language))}
      </ul>
      ${nextCursor ? html`<a class="button" href="?after=${nextCursor}">${t.more}</a>` : null}`;
    return { title: owner.name, body, css: CSS };
  },
};

function drawTile(key: string, item: StorefrontItem, language: Language): SafeHtml {
  return html`<li>
    <a href="${itemPath(key, item.id)}">
      <img src="${imagePath(key, item.id, 'cover')}" alt="" loading="lazy" />
      <h2>${item.title}</h2>
      ${drawOffer(item, language)}
    </a>
  </li>`;
}
