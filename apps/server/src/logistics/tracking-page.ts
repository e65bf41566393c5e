import { type ParcelWords, wordParcel } from '@huoyuan/domain/customer-parcel';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { z } from 'zod';
import type { PageRoute } from '../http/serve-page';
import { findCustomerParcel } from './customer-parcels';
import { keyOpens, TRACKING_PATH, trackingLinkSchema } from './tracking-link';

const css = `
h1 { color: var(--green) }
h1.problem { color: var(--amber) }
.number { padding-top: 12px; border-top: 1px solid var(--line) }
.number b { display: block; font-size: 19px; -webkit-user-select: all; user-select: all }
ol.card { gap: 0 }
li { position: relative; padding: 0 0 16px 24px }
li:first-child { font-weight: 700 }
li:last-child { padding-bottom: 0 }
li p { font-weight: 400 }
li::before { content: ''; position: absolute; left: 4px; top: 10px; width: 2px; height: 100%; background: var(--line) }
li:last-child::before { content: none }
li::after { content: ''; position: absolute; left: 0; top: 6px; width: 10px; height: 10px; border-radius: 50%; background: #8f8983 }
li:first-child::after { background: var(--green) }
dl.card { grid-template-columns: max-content 1fr; column-gap: 16px }
dt { color: var(--muted) }
dd { grid-column: 2 }
footer { text-align: center }
`;

function drawParcel(words: ParcelWords): SafeHtml {
  const [latest] = words.steps;
  const steps = words.steps.map(
    ({ phrase, time }) =>
      html`<li>
        ${phrase}
        <p class="muted">${time}</p>
      </li>`,
  );
  const facts = words.facts.map(({ label, lines }) => [
    html`<dt>${label}</dt>`,
    lines.map((line) => html`<dd>${line}</dd>`),
  ]);
  return html`
    <section class="card">
      <p class="muted">${words.title}</p>
      <h1 class="${latest.isProblem ? 'problem' : ''}">${latest.phrase}</h1>
      <p class="number">${words.carrier} <b>${words.trackingNo}</b></p>
    </section>
    <ol class="card">
      ${steps}
    </ol>
    <dl class="card">${facts}</dl>
    <footer class="muted">${words.beijingTime}</footer>
  `;
}

export const trackingPage: PageRoute<z.output<typeof trackingLinkSchema>> = {
  path: TRACKING_PATH,
  input: trackingLinkSchema,
  async render(context, { number, key }) {
    const { db, settings, language } = context;
    const order = await db
      .selectFrom('orders')
      .selectAll()
      .where('number', '=', number)
      .executeTakeFirst();
    const parcel =
      order && (await findCustomerParcel(context, order, (id) => keyOpens(settings, key, id)));
    if (!parcel) return null;

    const words = wordParcel(parcel, language);
    return { title: words.title, body: drawParcel(words), css };
  },
};
