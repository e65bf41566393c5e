import type { Feature } from '../kernel/feature';

export const checkout = {
  handlers: {},
} satisfies Feature;
