import type { Feature } from '../kernel/feature';

export const media = {
  handlers: {},
} satisfies Feature;
