import { buildServer } from '../build-server';
import { jobs } from '../features';
import type { Job } from '../kernel/jobs';
import { startScheduler } from '../kernel/scheduler';
import { closeServices, type Services } from '../kernel/services';
import { receiveStreams } from '../live/receive-streams';
import type { Deployment } from './deployment';
import { blame } from './environment';
import type { Metrics } from './metrics';
import { recordRequests } from './record-requests';
import { buildStatusServer } from './status-server';

/** Opens the three ports and starts the scheduler. Returns the function that stops them all. */
export async function startServer(
  deployment: Deployment,
  services: Services,
  metrics: Metrics,
): Promise<() => Promise<void>> {
  const app = await buildServer(services);
  const status = buildStatusServer(services, app, metrics);
  recordRequests(app, services.log, metrics);

  const url = await app.listen(deployment.http).catch(blame('Cannot listen: check HOST and PORT'));
  const rtmp = await receiveStreams(services, deployment.rtmp).catch(
    blame('Cannot listen: check RTMP_HOST and RTMP_PORT'),
  );
  const statusUrl = await status
    .listen(deployment.status)
    .catch(blame('Cannot listen: check STATUS_HOST and STATUS_PORT'));
  const stopScheduler = await startScheduler(services, countRuns(metrics));

  const unavailable = (['payments', 'sms', 'mail'] as const).filter((port) => !services[port]);
  services.log.info({ url, statusUrl, rtmpPort: rtmp.port, unavailable }, 'started');

  return async () => {
    await Promise.all([app.close(), rtmp.close(), stopScheduler()]);
    await status.close();
    await closeServices(services);
  };
}

function countRuns(metrics: Metrics): Record<string, Job> {
  const counted = Object.entries(jobs).map(([name, job]): [string, Job] => [
    name,
    { ...job, run: (services) => job.run(services).then(() => metrics.countJobRun(name)) },
  ]);
  return Object.fromEntries(counted);
}
