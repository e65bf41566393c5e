import { checkoutActions } from '@huoyuan/domain/checkout';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { closeAsCancelled } from './close-checkout';
import { lockCheckout } from './lock-checkout';

export const cancelCheckout: Handler<'cancelCheckout'> = async (work, { checkoutId }) => {
  const checkout = await lockCheckout(work.db, checkoutId);
  if (checkout?.userId !== work.caller.userId) return refuse('notFound');

  const { cancel } = checkoutActions(checkout, work.now);
  if (cancel === 'paid') return refuse('alreadyPaid');
  if (cancel === 'allowed') await closeAsCancelled(work, checkout, 'by_buyer');
  return {};
};
