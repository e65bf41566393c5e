import type { Feature } from '../kernel/feature';

export const live = {
  handlers: {},
} satisfies Feature;
