import type { Feature } from '../kernel/feature';
import { checkPayments } from './check-payments';
import { confirmPayment } from './confirm-payment';
import { receiveNotifications } from './receive-notifications';
import { startPayment } from './start-payment';

export const payments = {
  handlers: { startPayment, confirmPayment },
  jobs: { checkPayments },
  routes: receiveNotifications,
} satisfies Feature;
