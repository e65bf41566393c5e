import type { Feature } from '../kernel/feature';

export const accounts = {
  handlers: {},
} satisfies Feature;
