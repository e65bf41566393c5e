import type { Feature } from '../kernel/feature';

export const orderImport = {
  handlers: {},
} satisfies Feature;
