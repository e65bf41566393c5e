import { pino } from 'pino';
import { systemClock } from '../adapters/system-clock';
import { requireMigrated } from '../database/migrate';
import { closeServices, openServices, type Services } from '../kernel/services';
import type { Ports } from '../ports/ports';
import { readDeployment } from './deployment';
import { blameDatabase, type Environment } from './environment';

/**
 * Lends a command-line tool the services, under the server's own settings, or throws a
 * `StartError`. It gets no provider: the running servers send the refunds that it leaves owed.
 * Nor does it migrate, or an audit would find a failed restore's empty database in perfect order.
 */
export async function runCommand<Result>(
  env: Environment,
  command: (services: Services) => Promise<Result>,
): Promise<Result> {
  const { settings } = readDeployment(env);
  const ports: Ports = {
    clock: systemClock,
    payments: null,
    sms: null,
    mail: null,
    monitoring: { report: () => {} },
    log: pino(process.stderr),
  };
  const services = await openServices(settings, ports, requireMigrated).catch(blameDatabase);

  try {
    return await command(services);
  } finally {
    await closeServices(services);
  }
}
