import type { Feature } from '../kernel/feature';

export const reports = {
  handlers: {},
} satisfies Feature;
