import type { Feature } from '../kernel/feature';
import { getProduct } from './get-product';
import { countNewArrivals, listFeed } from './list-feed';
import { searchProducts } from './search-products';

export const catalogue = {
  handlers: { listFeed, countNewArrivals, getProduct, searchProducts },
} satisfies Feature;
