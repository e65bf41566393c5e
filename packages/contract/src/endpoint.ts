import { z } from 'zod';

/** Who may call: anyone, any session (also before a role is picked), either role, or one role. */
export type Access = 'public' | 'session' | 'member' | 'reseller' | 'merchant';

/**
 * - `query` only reads.
 * - `command` is one transaction that includes its idempotency row; a refusal rolls it back.
 * - `action` runs its own transactions, because it calls a provider or commits although it refuses.
 */
export type Kind = 'query' | 'command' | 'action';

/** An expected "no". The message is for API users; the app translates the code. */
export interface RefusalSpec {
  message: string;
  status?: number;
  details?: z.ZodType;
}

export function statusOf(refusal: RefusalSpec): number {
  return refusal.status ?? 409;
}

interface EndpointSpec {
  summary: string;
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
  refusals?: Record<string, RefusalSpec>;
  /** Replaces `MAX_BODY_BYTES`, for endpoints that take a file or thousands of rows. */
  maxBodyBytes?: number;
  /** Replaces the client's usual time-out, for endpoints that move a large file. */
  timeoutMs?: number;
}

export interface Endpoint extends EndpointSpec {
  kind: Kind;
}

export const MAX_BODY_BYTES = 256 * 1024;

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const idempotencyKey = z
  .string()
  .regex(/^[\w-]{8,64}$/)
  .describe('A command needs this header, of 8 to 64 letters, digits, - or _');

function endpointOfKind<K extends Kind>(
  kind: K,
): <const Spec extends EndpointSpec>(spec: Spec) => Spec & { kind: K } {
  return (spec) => ({ ...spec, kind });
}

export const query = endpointOfKind('query');
export const command = endpointOfKind('command');
export const action = endpointOfKind('action');
