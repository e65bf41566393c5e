import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { closeServices, openServices, type Services } from '../kernel/services';
import { OperatorError } from './command';
import { help, operate } from './operate';

/** The one that `npm run dev` makes. */
const LOCAL_DATABASE = 'postgres://localhost/huoyuan_dev';

/**
 * A command only writes rows and events: it signs nothing, stores no file and calls no provider.
 * The running servers send the refunds that it leaves owed.
 */
function connect(databaseUrl: string): Promise<Services> {
  return openServices(
    { databaseUrl, secret: randomUUID(), publicUrl: '', mediaDir: '', trustedProxies: [] },
    {
      clock: { now: () => new Date() },
      payments: null,
      sms: null,
      mail: null,
      monitoring: { report: () => {} },
      log: pino(process.stderr),
    },
  ).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database: check DATABASE_URL (${message || code})`);
  });
}

async function run([name = 'help', ...args]: string[]): Promise<string> {
  if (['help', '--help', '-h'].includes(name)) return help;
  const services = await connect(process.env.DATABASE_URL ?? LOCAL_DATABASE);
  try {
    return await operate(services, name, ...args);
  } finally {
    await closeServices(services);
  }
}

try {
  process.stdout.write(`${await run(process.argv.slice(2))}\n`);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
