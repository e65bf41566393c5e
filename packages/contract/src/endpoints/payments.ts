import { z } from 'zod';
import { action } from '../endpoint';
import { notFound } from '../problems';
import { byCheckoutId, checkoutSchema } from './checkout';

export const paymentsEndpoints = {
  startPayment: action({
    summary: "The provider's page for paying a checkout. It resumes a try that has not failed",
    access: 'reseller',
    input: byCheckoutId,
    output: z.object({ payUrl: z.string() }),
    refusals: {
      notFound,
      notPayable: { message: 'This checkout is paid, cancelled or out of time' },
      paymentsUnavailable: { message: 'Payment is unavailable' },
      providerSilent: { message: 'The payment provider did not answer' },
    },
  }),

  confirmPayment: action({
    summary: 'Have the server ask the provider whether a checkout is paid',
    access: 'reseller',
    input: byCheckoutId,
    output: checkoutSchema,
    refusals: { notFound },
  }),
};
