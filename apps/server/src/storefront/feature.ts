import { servePage } from '../http/serve-page';
import type { Feature } from '../kernel/feature';
import { itemPage } from './item-page';
import { serveImages } from './serve-images';
import { storefrontPage } from './storefront-page';
import { closeStorefront, getStorefront, openStorefront } from './switch-storefront';

export const storefront = {
  handlers: { getStorefront, openStorefront, closeStorefront },
  async routes(app, services) {
    servePage(app, services, storefrontPage);
    servePage(app, services, itemPage);
    await serveImages(app, services);
  },
} satisfies Feature;
