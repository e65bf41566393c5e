import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@huoyuan/domain/time';
import type { Clock } from '../ports/ports';
import { type Environment, StartError } from './environment';
import { openDeployment } from './open-deployment';
import { startServer } from './start-server';

/** Supervisors commonly kill a process 30 seconds after asking it to stop. */
const STOP_DEADLINE = 25 * SECOND;

function refuseToStart(error: unknown): never {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

/** The life of one server process, from its settings to its exit. */
export async function runServer(env: Environment, clock: Clock): Promise<never> {
  const { deployment, services, metrics, flushReports } = await openDeployment(env, clock).catch(
    refuseToStart,
  );
  const { log, report } = services;
  const exit = (code: number): Promise<never> => flushReports().then(() => process.exit(code));

  // Node would print the whole error, with whatever addresses it holds.
  process.on('uncaughtException', (error) => {
    report(error, { source: 'uncaughtException' });
    void exit(1);
  });
  // graphile-worker leaves one when a job ends while the database is away, and then carries on.
  process.on('unhandledRejection', (error) => report(error, { source: 'unhandledRejection' }));
  const signal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const stop = await startServer(deployment, services, metrics).catch(refuseToStart);

  log.info({ signal: await signal }, 'stopping');
  const isClean = await Promise.race([stop().then(() => true), sleep(STOP_DEADLINE, false)]);
  log.info({ isClean }, 'stopped');
  return exit(isClean ? 0 : 1);
}
