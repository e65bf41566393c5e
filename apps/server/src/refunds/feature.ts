import type { Feature } from '../kernel/feature';

export const refunds = {
  handlers: {},
} satisfies Feature;
