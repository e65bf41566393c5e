import { unique } from '@huoyuan/domain/collections';
import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Its message is for whoever starts the process: one line for each fault, and never a value. */
export class StartError extends Error {}

/** Reads settings from the environment, where an empty variable counts as unset. */
export function readEnvironment<Output>(schema: z.ZodType<Output>, env: Environment): Output {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const read = schema.safeParse(given);
  if (read.success) return read.data;

  const faults = read.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}`;
  });
  throw new StartError(unique(faults).join('\n'));
}

/** For a `catch`: says which setting to look at when a step of the start fails. */
export function blame(advice: string): (error: NodeJS.ErrnoException) => never {
  return ({ message, code, cause }) => {
    const reasons = [message || code, cause instanceof Error && cause.message].filter(Boolean);
    throw new StartError(`${advice} (${reasons.join(': ')})`);
  };
}

export const blameDatabase = blame('Cannot use the database: check DATABASE_URL');
