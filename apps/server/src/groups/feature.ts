import type { Feature } from '../kernel/feature';

export const groups = {
  handlers: {},
} satisfies Feature;
