import type { Feature } from '../kernel/feature';

export const returns = {
  handlers: {},
} satisfies Feature;
