import { pino } from 'pino';
import { systemClock } from '../adapters/system-clock';
import { closeServices, openServices, type Services } from '../kernel/services';
import { readDeployment } from './deployment';
import { blameDatabase, type Environment } from './environment';

/**
 * Lends a command-line tool the services, under the server's own settings, or throws a
 * `StartError`. It gets no provider: the running servers send the refunds that it leaves owed.
 */
export async function runCommand<Result>(
  env: Environment,
  command: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices(readDeployment(env).settings, {
    clock: systemClock,
    payments: null,
    sms: null,
    mail: null,
    monitoring: { report: () => {} },
    log: pino(process.stderr),
  }).catch(blameDatabase);

  try {
    return await command(services);
  } finally {
    await closeServices(services);
  }
}
