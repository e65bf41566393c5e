import type { z } from 'zod';
import type { EndpointName, Endpoints } from './endpoints';
import type { commonRefusals, unreachable } from './problems';

export type Input<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;
export type Output<Name extends EndpointName> = z.output<Endpoints[Name]['output']>;

/** Everything that an endpoint may refuse with, by code. */
export type RefusalSpecs<Name extends EndpointName> = typeof commonRefusals &
  (Endpoints[Name] extends { refusals: infer Declared } ? Declared : unknown);

type ProblemOf<Specs> = {
  [Code in keyof Specs]: {
    code: Code;
    message: string;
    details: Specs[Code] extends { details: infer Schema } ? z.output<Schema> : undefined;
  };
}[keyof Specs];

/** What can go wrong with any call. */
export type CommonProblem = ProblemOf<typeof commonRefusals> | typeof unreachable;

/** The refusals that an endpoint declares. */
export type DeclaredProblem<Name extends EndpointName> = Name extends unknown
  ? Endpoints[Name] extends { refusals: infer Declared }
    ? ProblemOf<Declared>
    : never
  : never;

export type Problem<Name extends EndpointName> = CommonProblem | DeclaredProblem<Name>;

export type Result<Name extends EndpointName> =
  { ok: true; value: Output<Name> } | { ok: false; problem: Problem<Name> };

export interface CallOptions {
  token?: string;
  /** The idempotency key, which every command needs. It belongs to the intent, not to the try. */
  key?: string;
}

/** Calls an endpoint. Failures of every kind are results; it does not throw. */
export type Call = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: CallOptions,
) => Promise<Result<Name>>;

/** Whether the server may have carried the call out, so that its key must be kept for a retry. */
export function isUndecided(problem: { code: string }): boolean {
  return problem.code === 'unreachable' || problem.code === 'serverError';
}
