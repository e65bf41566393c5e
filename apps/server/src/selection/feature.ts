import type { Feature } from '../kernel/feature';

export const selection = {
  handlers: {},
} satisfies Feature;
