import type { Feature } from '../kernel/feature';

export const catalogue = {
  handlers: {},
} satisfies Feature;
