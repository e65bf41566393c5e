import { type Invitation, invitationSchema } from '@huoyuan/contract/endpoints/groups';
import { id } from '@huoyuan/contract/fields';
import { groupStateAt, newcomerVerdict } from '@huoyuan/domain/group-buy';
import type { Language } from '@huoyuan/domain/language';
import { formatYuan } from '@huoyuan/domain/money';
import { formatBeijing } from '@huoyuan/domain/time';
import { html } from '@remix-run/html-template';
import { z } from 'zod';
import type { PublicPage } from '../http/page-shell';
import type { PageRoute } from '../http/serve-page';
import { mediaPath } from '../media/media-paths';
import type { Settings } from '../settings';
import { selectGroups } from './select-groups';

const WORDS = {
  en: {
    groupPrice: 'Group price',
    open: (places: number): string => `${places} ${places === 1 ? 'place' : 'places'} left`,
    until: (time: string): string => `Until ${time}, Beijing time`,
    succeeded: 'This group is full',
    failed: 'This group has ended',
    notOnSale: 'This group is not taking new members',
    soldOut: 'These goods are sold out',
    join: 'Join in the app',
    hint: 'In WeChat, tap ··· and open this page in the browser first.',
  },
  zh: {
    groupPrice: '拼团价',
    open: (places: number): string => `还差 ${places} 人成团`,
    until: (time: string): string => `${time} 截止`,
    succeeded: '这个团已满员',
    failed: '这个团已结束',
    notOnSale: '这个团暂不接受参团',
    soldOut: '商品已售罄',
    join: '打开 App 参团',
    hint: '在微信里，请先点右上角 ··· 选择在浏览器中打开。',
  },
};

const CSS = `
main { display: flex; flex-direction: column }
img { width: 100%; max-height: 50vh; aspect-ratio: 1; object-fit: cover; border-radius: 12px }
h1 { font-size: 18px }
.price { color: var(--red); font-size: 28px }
.button { position: sticky; bottom: 12px }
.hint { text-align: center }
`;

export function inviteUrl({ publicUrl }: Settings, groupId: string): string {
  return `${publicUrl}/p/group/${groupId}`;
}

export const invitePage: PageRoute<{ groupId: string }> = {
  path: '/p/group/:groupId',
  input: z.object({ groupId: id }),
  async render({ db, now, language }, { groupId }) {
    const group = await selectGroups(db).where('groupBuys.id', '=', groupId).executeTakeFirst();
    // Goods that are off sale can get a title that publishing has never checked.
    if (!group?.isOnSale) return null;

    const state = groupStateAt(group, group.members.length, now);
    const invitation = invitationSchema.parse({
      ...group,
      state,
      join: newcomerVerdict({ ...group, state }),
      imagePath: mediaPath(group.imageKey),
      placesLeft: group.targetSize - group.members.length,
    });
    return draw(invitation, language);
  },
};

function headline({ join, state, placesLeft }: Invitation, language: Language): string {
  const t = WORDS[language];
  if (join === 'groupClosed') return state === 'succeeded' ? t.succeeded : t.failed;
  return join === 'allowed' ? t.open(placesLeft) : t[join];
}

function draw(invitation: Invitation, language: Language): PublicPage {
  const { id, title, variant, imagePath, groupPrice, join, expiresAt } = invitation;
  const t = WORDS[language];
  const canJoin = join === 'allowed';
  const deadline = html`<p class="muted">${t.until(formatBeijing(expiresAt, 'MM-DD HH:mm'))}</p>`;
  const wayIn = html`<a class="button" href="huoyuan://group/${id}">${t.join}</a>
    <p class="muted hint">${t.hint}</p>`;

  const body = html`<img src="${imagePath}" alt="" />
    <section class="card">
      <p>${t.groupPrice} <strong class="price">${formatYuan(groupPrice)}</strong></p>
      <h1>${title}</h1>
      <p class="muted">${variant}</p>
      <h2>${headline(invitation, language)}</h2>
      ${canJoin ? deadline : null}
    </section>
    ${canJoin ? wayIn : null}`;
  return { title, body, css: CSS };
}
