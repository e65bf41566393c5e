import type { Input } from '@huoyuan/contract/calls';
import { signIn } from '@huoyuan/server/accounts/auth';
import { buildServer } from '@huoyuan/server/build-server';
import { jobs } from '@huoyuan/server/features';
import { isRefusal } from '@huoyuan/server/kernel/refusal';
import { closeServices, openServices, type Services } from '@huoyuan/server/kernel/services';
import { transact } from '@huoyuan/server/kernel/work';
import { receiveStreams } from '@huoyuan/server/live/receive-streams';
import type { Ports } from '@huoyuan/server/ports/ports';
import type { Settings } from '@huoyuan/server/settings';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { type Actor, createActor } from './actor';
import { Cashier } from './cashier';
import { ensureDatabase } from './databases';
import { devSecret } from './dev-settings';
import { MovableClock } from './movable-clock';
import { Outbox } from './outbox';

export interface DevServerOptions {
  /** Without a `publicUrl`, it is the address that the server listens on. */
  settings: Pick<Settings, 'databaseUrl' | 'mediaDir'> & Partial<Settings>;
  /** Replaces some of the stand-ins. */
  ports?: Partial<Ports>;
  /** Any free port, unless given. */
  port?: number;
  /** Adds routes before the server listens. */
  extend?: (app: FastifyInstance, server: DevServer) => void | Promise<void>;
}

/** The real server on loopback, with stand-ins for the clock, payments, SMS and mail. */
export interface DevServer {
  url: string;
  services: Services;
  clock: MovableClock;
  cashier: Cashier;
  outbox: Outbox;
  /** Signs in without a code, and picks the role if one is given and the account has none. */
  signIn(login: string, role?: Input<'chooseRole'>): Promise<Actor>;
  /** Runs the named jobs, or all of them, as the schedule would. Nothing runs them otherwise. */
  runJobs(...names: string[]): Promise<void>;
  close(): Promise<void>;
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const clock = new MovableClock();
  const cashier = new Cashier();
  const outbox = new Outbox();
  const settings: Settings = {
    secret: devSecret,
    publicUrl: '',
    trustedProxies: [],
    ...options.settings,
  };

  await ensureDatabase(settings.databaseUrl);
  const services = await openServices(settings, {
    clock,
    payments: cashier,
    sms: outbox,
    mail: outbox,
    monitoring: { report: (error, { source }) => console.error(`${source} failed:`, error) },
    log: pino({ enabled: false }),
    ...options.ports,
  });
  const app = await buildServer(services);
  const rtmp = await receiveStreams(services, { host: '127.0.0.1', port: 0 });
  settings.rtmpUrl ??= `rtmp://127.0.0.1:${rtmp.port}/live`;

  const server: DevServer = {
    url: '',
    services,
    clock,
    cashier,
    outbox,
    async signIn(login, role) {
      const session = await transact(services, (work) => signIn(work, login));
      if (isRefusal(session)) throw new Error(`${login} cannot sign in: ${session.code}`);
      const actor = createActor(server.url, session);
      if (role && !actor.account.role) actor.account = await actor.call('chooseRole', role);
      return actor;
    },
    async runJobs(...names) {
      // Most jobs can leave a refund owed, so refunds are sent once more at the end.
      for (const name of names.length > 0 ? names : [...Object.keys(jobs), 'sendRefunds']) {
        const job = jobs[name];
        if (!job) throw new Error(`There is no job named ${name}`);
        await job.run(services);
      }
    },
    async close() {
      await Promise.all([app.close(), rtmp.close()]);
      await closeServices(services);
    },
  };

  await options.extend?.(app, server);
  server.url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  settings.publicUrl ||= server.url;
  return server;
}
