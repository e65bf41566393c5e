import type { Feature } from '../kernel/feature';
import { cancelCheckout } from './cancel-checkout';
import { confirmCheckout } from './confirm-checkout';
import { expireCheckouts } from './expire-checkouts';
import { getCheckout } from './get-checkout';
import { listUnpaidCheckouts } from './list-unpaid-checkouts';
import { putBackInCart } from './put-back-in-cart';
import { quoteCheckout } from './quote-checkout';

export const checkout = {
  handlers: {
    quoteCheckout,
    confirmCheckout,
    getCheckout,
    listUnpaidCheckouts,
    cancelCheckout,
    putBackInCart,
  },
  jobs: { expireCheckouts },
} satisfies Feature;
