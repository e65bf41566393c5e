import { randomUUID } from 'node:crypto';
import type { Call, Input, Output, Result } from '@huoyuan/contract/calls';
import { createClient } from '@huoyuan/contract/client';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import type { Account } from '@huoyuan/contract/endpoints/accounts';

/** Somebody who uses the API over HTTP: the demo data, a test or a benchmark. */
export interface Visitor {
  /** Gives the result, whatever it is. Each call has a new idempotency key unless one is given. */
  attempt<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    key?: string,
  ): Promise<Result<Name>>;
  /** Gives the reply, and throws on a refusal. */
  call<Name extends EndpointName>(name: Name, input: Input<Name>): Promise<Output<Name>>;
  /** Gives the refusal's code, or "ok". */
  outcome<Name extends EndpointName>(name: Name, input: Input<Name>): Promise<string>;
}

/** A visitor who is signed in. */
export interface Actor extends Visitor {
  serverUrl: string;
  token: string;
  account: Account;
}

const PATIENCE_MS = 60_000;

export function createVisitor(serverUrl: string, token?: string): Visitor {
  return visitThrough(createClient({ serverUrl, timeoutMs: PATIENCE_MS }), token);
}

export function visitThrough(send: Call, token?: string): Visitor {
  const attempt: Visitor['attempt'] = (name, input, key = randomUUID()) =>
    send(name, input, { token, key });

  return {
    attempt,
    async call(name, input) {
      const result = await attempt(name, input);
      if (!result.ok) throw new Error(`${name} was refused: ${JSON.stringify(result.problem)}`);
      return result.value;
    },
    async outcome(name, input) {
      const result = await attempt(name, input);
      return result.ok ? 'ok' : String(result.problem.code);
    },
  };
}

export function createActor(serverUrl: string, { token, account }: Output<'auth'>): Actor {
  return { ...createVisitor(serverUrl, token), serverUrl, token, account };
}
