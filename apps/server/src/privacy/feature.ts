import type { Feature } from '../kernel/feature';

export const privacy = {
  handlers: {},
} satisfies Feature;
