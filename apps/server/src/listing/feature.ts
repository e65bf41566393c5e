import type { Feature } from '../kernel/feature';

export const listing = {
  handlers: {},
} satisfies Feature;
