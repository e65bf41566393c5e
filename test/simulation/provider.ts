import { setTimeout as sleep } from 'node:timers/promises';
import { NOTIFICATION_PATH } from '@huoyuan/server/payments/receive-notifications';
import fastify from 'fastify';
import { Cashier, type Trade } from '../../dev/server/cashier';
import type { Cluster } from './cluster';
import type { Dice } from './dice';
import type { Journal } from './journal';

const TIMED_OUT = 504;

/** A payment provider that outlives the servers, keeps its own books, and has bad days. */
export class Provider {
  readonly cashier = Object.assign(new Cashier(), { buyer: 'walksAway' });
  /** Trades whose notification it will send again. */
  readonly unacknowledged = new Set<Trade>();
  isReliable = false;
  private readonly app = fastify({ forceCloseConnections: true });

  constructor(
    private readonly dice: Dice,
    private readonly journal: Journal,
  ) {
    this.app.post('/:method', async ({ params, body }, reply) => {
      if (this.suffers(0.04, 'provider timed out before acting')) {
        return reply.code(TIMED_OUT).send();
      }
      this.cashier.postponesRefunds =
        params.method === 'refund' && this.suffers(0.15, 'provider put off a refund');
      const result = await this.cashier[params.method](body.argument);
      // By the time that a late answer arrives, it may no longer be true.
      if (this.suffers(0.08, 'provider answered late')) await sleep(dice.between(20, 150));
      return this.suffers(0.06, 'provider timed out after acting')
        ? reply.code(TIMED_OUT).send()
        : { result };
    });

    this.app.setErrorHandler((error, { url, body }, reply) => {
      // Without a body, the caller was killed while it spoke.
      if (body) journal.fault(`The provider refused ${url} ${JSON.stringify(body)}: ${error}`);
      return reply.code(400).send();
    });
  }

  listen() {
    return this.app.listen({ host: '127.0.0.1', port: 0 });
  }

  close() {
    return this.app.close();
  }

  async notify(cluster: Cluster, trade: Trade) {
    this.unacknowledged.add(trade);
    const status = await cluster.ask(async (origin) => {
      const reply = await this.cashier.notify({ ...trade, notifyUrl: origin + NOTIFICATION_PATH });
      await reply.text();
      return reply.status;
    });
    if (status === 200) this.unacknowledged.delete(trade);
    // The one 5xx with a reason: the server's look-up timed out, so it wants to be told again.
    else if (status === 503) this.journal.count('provider timed out after charging');
    else if (status !== null) this.journal.fault(`A notification was answered with ${status}`);
  }

  private suffers(probability: number, mishap: string) {
    const happens = !this.isReliable && this.dice.chance(probability);
    if (happens) this.journal.count(mishap);
    return happens;
  }
}
