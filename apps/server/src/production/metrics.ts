import { SECOND } from '@huoyuan/domain/time';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

const GAUGES = {
  sockets_open: 'Push and chat sockets open in this process',
  database_waiting: "Queries waiting for one of this process's connections",
  refunds_owed: 'Refunds that the provider has not confirmed',
  oldest_refund_seconds: 'How long the oldest of those has been owed',
};

type Levels = Record<keyof typeof GAUGES, number>;

/** No label takes a value that a user chose, so the number of series is bounded. */
export interface Metrics {
  countError(source: string): void;
  countRequest(route: string, status: number, milliseconds: number): void;
  countJobRun(name: string): void;
  /** Prometheus's text format. */
  render(levels: Levels): Promise<string>;
}

export const METRICS_TYPE = Registry.PROMETHEUS_CONTENT_TYPE;

export function createMetrics(): Metrics {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const errors = new Counter({
    name: 'huoyuan_errors_total',
    help: 'Unexpected failures',
    labelNames: ['source'],
    registers,
  });
  const jobRuns = new Counter({
    name: 'huoyuan_job_runs_total',
    help: 'Scheduled jobs that this process ran to their end',
    labelNames: ['name'],
    registers,
  });
  const requests = new Histogram({
    name: 'huoyuan_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['route', 'status'],
    registers,
  });
  const gauges = new Map(
    Object.entries(GAUGES).map(([name, help]) => [
      name,
      new Gauge({ name: `huoyuan_${name}`, help, registers }),
    ]),
  );

  return {
    countError: (source) => errors.inc({ source }),
    countJobRun: (name) => jobRuns.inc({ name }),
    countRequest: (route, status, milliseconds) =>
      requests.observe({ route, status }, milliseconds / SECOND),
    render(levels) {
      for (const [name, level] of Object.entries(levels)) gauges.get(name)?.set(level);
      return register.metrics();
    },
  };
}
