import type { Feature } from '../kernel/feature';

export const forwarding = {
  handlers: {},
} satisfies Feature;
