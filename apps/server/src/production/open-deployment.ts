import { destination, pino, stdTimeFunctions } from 'pino';
import { createSmtpMail } from '../adapters/smtp-mail';
import { openServices, type Services } from '../kernel/services';
import type { Clock } from '../ports/ports';
import { type Deployment, readDeployment } from './deployment';
import { blameDatabase, type Environment, StartError } from './environment';
import { createMetrics, type Metrics } from './metrics';
import { loadProvider, paymentsModule, smsModule } from './providers';

interface OpenDeployment {
  deployment: Deployment;
  services: Services;
  metrics: Metrics;
  /** Waits a moment for the error reports that are still on their way. */
  flushReports: () => Promise<unknown>;
}

/** Waits for all the steps, so that one start names every fault and not only the first. */
async function nameEveryFault(steps: readonly Promise<unknown>[]): Promise<void> {
  const faults = (await Promise.allSettled(steps))
    .filter((step) => step.status === 'rejected')
    .map(({ reason }) => (reason instanceof Error ? reason.message : String(reason)));
  if (faults.length > 0) throw new StartError(faults.join('\n'));
}

/** Checks the settings, makes the real ports, and connects to the database. */
export async function openDeployment(env: Environment, clock: Clock): Promise<OpenDeployment> {
  const steps = [
    Promise.resolve(env).then(readDeployment),
    loadProvider(paymentsModule, env),
    loadProvider(smsModule, env),
  ] as const;
  await nameEveryFault(steps);
  const [deployment, payments, sms] = await Promise.all(steps);
  const metrics = createMetrics();
  const sentry =
    deployment.sentry && (await import('../adapters/sentry')).createSentry(deployment.sentry);

  const services = await openServices(deployment.settings, {
    clock,
    payments,
    sms,
    mail: deployment.smtp && createSmtpMail(deployment.smtp),
    monitoring: {
      report(error, context) {
        metrics.countError(context.source);
        sentry?.report(error, context);
      },
    },
    log: pino(
      {
        level: deployment.logLevel,
        timestamp: stdTimeFunctions.isoTime,
        formatters: { level: (level) => ({ level }) },
      },
      destination({ sync: false }),
    ),
  }).catch(blameDatabase);

  return { deployment, services, metrics, flushReports: async () => sentry?.flush() };
}
