import type { Feature } from '../kernel/feature';

export const inbox = {
  handlers: {},
} satisfies Feature;
