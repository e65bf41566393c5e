import { z } from 'zod';
import type { RefusalSpec } from './endpoint';

/** Also the answer for another user's id, so that ids cannot be probed. */
export const notFound = { message: 'Not found', status: 404 } satisfies RefusalSpec;

/** What any endpoint can answer, besides the refusals that it declares. */
export const commonRefusals = {
  invalidInput: {
    message: 'The request is not valid',
    status: 400,
    details: z.object({ issues: z.array(z.object({ path: z.string(), message: z.string() })) }),
  },
  signedOut: { message: 'Sign in first', status: 401 },
  forbidden: { message: 'Not available to this role', status: 403 },
  suspended: { message: 'This account is suspended', status: 403 },
  unknownEndpoint: { message: 'No such endpoint', status: 404 },
  replyExpired: { message: 'This request was already carried out', status: 410 },
  tooLarge: { message: 'The request is too large', status: 413 },
  keyReused: { message: 'This idempotency key was used for another request', status: 422 },
  rateLimited: {
    message: 'Too many tries',
    status: 429,
    details: z.object({ retryAfterSeconds: z.int() }),
  },
  serverError: { message: 'Something went wrong on the server', status: 500 },
} satisfies Record<string, RefusalSpec>;

/** The one problem that no server sends: there was no answer, or none in time. */
export const unreachable = {
  code: 'unreachable',
  message: 'The server cannot be reached',
  details: undefined,
} as const;
