import type { Feature } from '../kernel/feature';

export const logistics = {
  handlers: {},
} satisfies Feature;
