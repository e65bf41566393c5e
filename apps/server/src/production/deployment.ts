import { accessSync, constants, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import type { Settings } from '../settings';
import { type Environment, readEnvironment } from './environment';

interface Address {
  host: string;
  port: number;
}

/** All that the environment says, except which providers to load. */
export interface Deployment {
  settings: Settings;
  http: Address;
  rtmp: Address;
  status: Address;
  smtp: { url: string; from: string } | null;
  sentry: { dsn: string; environment: string; release?: string } | null;
  logLevel: LevelWithSilent;
}

const MIN_SECRET_LENGTH = 32;
const LOOPBACK = '127.0.0.1';

function urlOf(...protocols: string[]): z.ZodURL {
  const error = `must be an address that starts with ${protocols.join(':// or ')}://`;
  return z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error });
}

function isWritableFolder(path: string): boolean {
  try {
    accessSync(path, constants.W_OK);
    return statSync(path).isDirectory();
  } catch {
    return false;
  }
}

const folder = z.string().refine(isWritableFolder, 'must be a folder that this user can write to');

const host = z.union([z.ipv4(), z.ipv6()], 'must be an IP address');

const port = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) < 2 ** 16, 'must be a port number')
  .transform(Number);

const origin = urlOf('https', 'http')
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or user')
  .transform((url) => url.origin);

const proxy = z.union(
  [host, z.cidrv4(), z.cidrv6()],
  'must be "none", or IP addresses and ranges separated by commas',
);

const variables = z.object({
  DATABASE_URL: urlOf('postgres', 'postgresql'),
  SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  PUBLIC_URL: origin,
  // Never created here: a volume that failed to mount must not be replaced by an empty folder.
  MEDIA_DIR: folder,
  // Node reads it. It is checked here, or a read-only disk would show only when an export fails.
  TMPDIR: folder.prefault(tmpdir),
  // No default is safe: with too few all users share one limit, and with too many there is none.
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',').map((entry) => entry.trim())))
    .pipe(z.array(proxy)),
  HOST: host.default(LOOPBACK),
  PORT: port.default(3000),
  RTMP_HOST: host.optional(),
  RTMP_PORT: port.default(1935),
  RTMP_URL: urlOf('rtmps', 'rtmp').optional(),
  STATUS_HOST: host.default(LOOPBACK),
  STATUS_PORT: port.default(9464),
  SMTP_URL: urlOf('smtps', 'smtp').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SENTRY_DSN: urlOf('https', 'http')
    .regex(/^https?:\/\/\w+@.+\/\d+$/, 'must look like https://KEY@HOST/PROJECT')
    .optional(),
  SENTRY_ENVIRONMENT: z.string().default('production'),
  SENTRY_RELEASE: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'error', 'silent'], 'must be info, error or silent').default('info'),
});

const consistentVariables = variables.refine((given) => !given.SMTP_URL || given.MAIL_FROM, {
  path: ['MAIL_FROM'],
  // Also when other settings are at fault, so that all faults are named at once.
  when: () => true,
});

export function readDeployment(env: Environment): Deployment {
  const given = readEnvironment(consistentVariables, env);
  const { SMTP_URL: url, MAIL_FROM: from, SENTRY_DSN: dsn } = given;
  const labels = { environment: given.SENTRY_ENVIRONMENT, release: given.SENTRY_RELEASE };
  return {
    settings: {
      databaseUrl: given.DATABASE_URL,
      secret: given.SECRET,
      publicUrl: given.PUBLIC_URL,
      rtmpUrl: given.RTMP_URL,
      mediaDir: resolve(given.MEDIA_DIR),
      trustedProxies: given.TRUSTED_PROXIES,
    },
    http: { host: given.HOST, port: given.PORT },
    rtmp: { host: given.RTMP_HOST ?? given.HOST, port: given.RTMP_PORT },
    status: { host: given.STATUS_HOST, port: given.STATUS_PORT },
    smtp: url && from ? { url, from } : null,
    sentry: dsn ? { dsn, ...labels } : null,
    logLevel: given.LOG_LEVEL,
  };
}
