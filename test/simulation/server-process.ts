// The entry point of the simulation's servers. Whatever they write to stderr fails the run.

import { buildServer } from '@huoyuan/server/build-server';
import { jobs } from '@huoyuan/server/features';
import { startScheduler } from '@huoyuan/server/kernel/scheduler';
import { openServices } from '@huoyuan/server/kernel/services';
import { OperatorError } from '@huoyuan/server/operator/command';
import { operate } from '@huoyuan/server/operator/operate';
import { pino } from 'pino';
import { Cashier } from '../../dev/server/cashier';
import { post } from './post';

const { settings, providerUrl, ...time } = JSON.parse(process.argv[2]);

/** The one failure that the simulation causes on purpose inside a server. */
class ProviderTimeout extends Error {}

const askProvider = (method: string) => async (argument: unknown) => {
  const { status, text } = await post(providerUrl, { path: `/${method}`, body: { argument } });
  if (status !== 200) throw new ProviderTimeout();
  return JSON.parse(text).result;
};

process.on('message', (moved) => Object.assign(time, moved));
process.on('disconnect', () => process.exit());

const services = await openServices(settings, {
  clock: { now: () => new Date(Date.now() + time.aheadMs) },
  payments: {
    start: askProvider('start'),
    lookUp: askProvider('lookUp'),
    close: askProvider('close'),
    refund: askProvider('refund'),
    verifyNotification: (notification) => new Cashier().verifyNotification(notification),
  },
  sms: null,
  mail: null,
  monitoring: {
    report(error, { source }) {
      if (!(error instanceof ProviderTimeout)) console.error(`${source} failed:`, error);
    },
  },
  log: pino({ enabled: false }),
});

const app = await buildServer(services);

// The schedule follows the real clock, so jobs are also run on request. They and the operator's
// commands run in here so that they, too, are killed in mid-flight.
app.post('/dev/job', async ({ body }) => {
  await jobs[body.name].run(services);
  return {};
});
app.post('/dev/operator', ({ body }, reply) =>
  operate(services, ...body.words).catch((error) => {
    if (!(error instanceof OperatorError)) throw error;
    return reply.code(409).send(error.message);
  }),
);

await startScheduler(services, jobs);
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
