import { describeCheckout } from '../checkout/get-checkout';
import type { Handler } from '../kernel/handler';
import { checkOpenAttempt } from './check-attempt';

/** The phone never says that something is paid. It only asks the server to look. */
export const confirmPayment: Handler<'confirmPayment'> = async (context, { checkoutId }) => {
  const { db, clock, caller } = context;
  await checkOpenAttempt(context, caller.userId, checkoutId);
  return describeCheckout({ db, now: clock.now() }, caller.userId, checkoutId);
};
