import type { Handler } from '../kernel/handler';
import { giveNumber } from './give-numbers';

export const correctTracking: Handler<'correctTracking'> = async (work, shipment) =>
  (await giveNumber(work, shipment, 'replaces')) ?? {};
