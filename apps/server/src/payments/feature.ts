import type { Feature } from '../kernel/feature';

export const payments = {
  handlers: {},
} satisfies Feature;
