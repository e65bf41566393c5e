import type { FastifyInstance } from 'fastify';
import type { Services } from '../kernel/services';
import { checkAttempt } from './check-attempt';
import { isReference } from './references';

export const NOTIFICATION_PATH = '/hooks/payments';

const MAX_NOTIFICATION_BYTES = 64 * 1024;

/** A genuine notification is only a prompt: what is booked is the provider's answer to a look-up. */
export function receiveNotifications(app: FastifyInstance, services: Services): void {
  // A signature covers the body as it was sent, so the provider's adapter gets it unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

  app.post<{ Body?: string }>(
    NOTIFICATION_PATH,
    { bodyLimit: MAX_NOTIFICATION_BYTES },
    async ({ headers, body = '' }, reply) => {
      const genuine = await services.payments?.verifyNotification({ headers, body });
      if (!genuine || !isReference(genuine.reference)) return reply.code(400).send();

      const attempt = await services.db
        .selectFrom('paymentAttempts')
        .select(['id', 'checkoutId'])
        .where('id', '=', genuine.reference)
        .executeTakeFirst();
      if (!attempt) return reply.code(404).send();

      // Without the acknowledgement, the provider sends the notification again.
      const answer = await checkAttempt(services, attempt);
      return answer === 'silent' ? reply.code(503).send() : genuine.acknowledgement;
    },
  );
}
