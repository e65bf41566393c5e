import type { Feature } from '../kernel/feature';

export const cart = {
  handlers: {},
} satisfies Feature;
