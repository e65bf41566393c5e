import type { Feature } from '../kernel/feature';

export const addresses = {
  handlers: {},
} satisfies Feature;
