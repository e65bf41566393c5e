import type { Feature } from '../kernel/feature';

export const storefront = {
  handlers: {},
} satisfies Feature;
