import { servePage } from '../http/serve-page';
import type { Feature } from '../kernel/feature';
import { expireGroups } from './expire-groups';
import { invitePage } from './invite-page';
import { joinGroupBuy, startGroupBuy } from './join-group-buy';
import { listGroupOffers } from './list-group-offers';
import { quoteGroupPlace } from './quote-place';
import { getGroup, listGroups } from './read-groups';

export const groups = {
  handlers: { listGroupOffers, listGroups, getGroup, quoteGroupPlace, startGroupBuy, joinGroupBuy },
  jobs: { expireGroups },
  routes: (app, services) => servePage(app, services, invitePage),
} satisfies Feature;
