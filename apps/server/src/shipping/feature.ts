import type { Feature } from '../kernel/feature';

export const shipping = {
  handlers: {},
} satisfies Feature;
