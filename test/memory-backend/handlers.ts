import type { Output, Problem } from '@huoyuan/contract/calls';
import type { EndpointName, Endpoints } from '@huoyuan/contract/endpoints';
import type { Account } from '@huoyuan/contract/endpoints/accounts';
import type { z } from 'zod';

export class Refusal<Code = Problem<EndpointName>['code']> {
  readonly code: Code;
  readonly details: unknown;

  constructor(code: Code, details?: unknown) {
    this.code = code;
    this.details = details;
  }
}

export interface Caller {
  token: string;
  account: Account;
}

/** The endpoints that a module of the in-memory backend serves, under the contract's names. */
export type Handlers = {
  [Name in EndpointName]?: (
    input: z.output<Endpoints[Name]['input']>,
    caller: Caller,
  ) => Output<Name> | Refusal<Problem<Name>['code']>;
};
