import { checkoutActions, nextPaymentCheck } from '@huoyuan/domain/checkout';
import { sql } from 'kysely';
import { lockCheckout } from '../checkout/lock-checkout';
import { newId } from '../database/ids';
import { prepare, type Slot } from '../database/prepared';
import type { Handler, RefusalOf } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import { transact, type Work } from '../kernel/work';
import type { PaymentRequest } from '../ports/payments';
import { checkOpenAttempt } from './check-attempt';
import { NOTIFICATION_PATH } from './receive-notifications';
import { referenceOf } from './references';

type Opening = { request: PaymentRequest; isResumed: boolean } | RefusalOf<'startPayment'>;

/** The attempt is committed before the provider hears of it, so no money can come unexpected. */
export const startPayment: Handler<'startPayment'> = async (context, { checkoutId }) => {
  const { payments, caller } = context;
  if (!payments) return refuse('paymentsUnavailable');

  const open = (work: Work): Promise<Opening> => openAttempt(work, caller.userId, checkoutId);
  let opening = await transact(context, open);
  if (isRefusal(opening) || opening.isResumed) {
    // An earlier try may have been paid or declined since the phone last asked.
    await checkOpenAttempt(context, caller.userId, checkoutId);
    if (!isRefusal(opening)) opening = await transact(context, open);
  }
  if (isRefusal(opening)) return opening;

  try {
    return await payments.start(opening.request);
  } catch (error) {
    context.report(error, { source: 'payments.start', userId: caller.userId });
    return refuse('providerSilent');
  }
};

interface NewAttempt {
  id: string;
  checkoutId: string;
  now: Date;
  nextCheckAt: Date | null;
}

const beginOrResume = prepare((db, slot: Slot<NewAttempt>) =>
  db
    .insertInto('paymentAttempts')
    .values({
      id: slot('id'),
      checkoutId: slot('checkoutId'),
      state: 'open',
      createdAt: slot('now'),
      nextCheckAt: slot('nextCheckAt'),
    })
    .onConflict((conflict) =>
      conflict
        .column('checkoutId')
        .where('state', '=', sql.lit('open'))
        .doUpdateSet({ nextCheckAt: slot('nextCheckAt') }),
    )
    .returning('id'),
);

/** Resumes the checkout's open attempt, or begins one. */
async function openAttempt(
  { db, now, settings }: Work,
  userId: string,
  checkoutId: string,
): Promise<Opening> {
  const checkout = await lockCheckout(db, checkoutId);
  if (checkout?.userId !== userId) return refuse('notFound');
  if (checkoutActions(checkout, now).pay !== 'allowed') return refuse('notPayable');

  const { total: amount, expiresAt } = checkout;
  const nextCheckAt = nextPaymentCheck(expiresAt, now);
  const id = newId();
  const [attempt] = await beginOrResume(db, { id, checkoutId, now, nextCheckAt });
  if (!attempt) throw new Error(`No attempt was opened for ${checkoutId}`);

  const notifyUrl = settings.publicUrl + NOTIFICATION_PATH;
  const request = { reference: referenceOf(attempt.id), checkoutId, amount, expiresAt, notifyUrl };
  return { request, isResumed: attempt.id !== id };
}
