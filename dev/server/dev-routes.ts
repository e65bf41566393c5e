import { formatYuan } from '@huoyuan/domain/money';
import { DAY } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { signInDemoUser } from '../demo/demo-users';
import { flagDemoDeals } from '../demo/listing/deals';
import { type BuyerBehaviour, buyerBehaviours, type Trade } from './cashier';
import type { DevServer } from './dev-server';
import type { SentCode } from './outbox';

export interface DevState {
  now: string;
  buyer: BuyerBehaviour;
  codes: SentCode[];
}

const CODES_SHOWN = 5;

const signInBody = z.object({ role: z.enum(['reseller', 'merchant']) });
const buyerBody = z.object({ buyer: z.enum(buyerBehaviours) });
const clockBody = z.object({
  advanceMs: z
    .int()
    .min(0)
    .max(365 * DAY),
});

/** What the dev panel reads and changes. */
export function serveDevRoutes(app: FastifyInstance, server: DevServer): void {
  const { cashier, clock, outbox } = server;
  const state = (): DevState => ({
    now: clock.now().toISOString(),
    buyer: cashier.buyer,
    codes: outbox.codes.slice(-CODES_SHOWN).reverse(),
  });

  app.get('/dev/state', state);

  app.post('/dev/sign-in', async ({ body }) => {
    const { token, account } = await signInDemoUser(server, signInBody.parse(body).role);
    return { token, account };
  });

  app.post('/dev/buyer', ({ body }) => {
    cashier.buyer = buyerBody.parse(body).buyer;
    return state();
  });

  app.post('/dev/clock', async ({ body }) => {
    clock.advance(clockBody.parse(body).advanceMs);
    await server.runJobs();
    await flagDemoDeals.run(server.services);
    return state();
  });

  app.get<{ Params: { reference: string } }>('/dev/cashier/:reference', ({ params }, reply) => {
    const trade = cashier.trades.get(params.reference);
    return trade ? reply.type('text/html').send(cashierPage(trade)) : reply.callNotFound();
  });
}

/** The provider's page. It closes itself, as a provider sends the buyer back to the app. */
function cashierPage({ amount, status }: Trade): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Cashier stand-in</title>
      <link rel="icon" href="data:," />
      <body style="margin-top: 30vh; font-family: system-ui; text-align: center">
        <h1>${formatYuan(amount)}: ${status}</h1>
        <p>The dev panel chooses the outcome. Returning to the app…</p>
        <script>setTimeout(() => window.close(), 1500)</script>
      </body>
    </html>`;
}
