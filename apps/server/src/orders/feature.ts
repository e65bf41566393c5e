import type { Feature } from '../kernel/feature';

export const orders = {
  handlers: {},
} satisfies Feature;
