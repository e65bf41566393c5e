import { servePage } from '../http/serve-page';
import type { Feature } from '../kernel/feature';
import { expireGroups } from './expire-groups';
import { getGroup } from './get-group';
import { invitePage } from './invite-page';
import { joinGroupBuy, startGroupBuy } from './join-group-buy';
import { listGroupOffers } from './list-group-offers';
import { listGroups } from './list-groups';
import { quoteGroupPlace } from './quote-place';

export const groups = {
  handlers: { listGroupOffers, listGroups, getGroup, quoteGroupPlace, startGroupBuy, joinGroupBuy },
  jobs: { expireGroups },
  routes: (app, services) => servePage(app, services, invitePage),
} satisfies Feature;
