import type { Feature } from '../kernel/feature';
import { sendRefunds } from './send-refunds';

export const refunds = {
  handlers: {},
  jobs: { sendRefunds },
} satisfies Feature;
