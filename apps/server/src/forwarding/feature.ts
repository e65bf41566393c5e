import type { Feature } from '../kernel/feature';
import { listForwards } from './list-forwards';
import { prepareForward } from './prepare-forward';
import { recordForward } from './record-forward';

export const forwarding = {
  handlers: { prepareForward, recordForward, listForwards },
} satisfies Feature;
