import type { RefusalSpecs } from '@huoyuan/contract/calls';
import type { EndpointName, Endpoints } from '@huoyuan/contract/endpoints';
import type { Role } from '@huoyuan/contract/endpoints/accounts';
import type { z } from 'zod';
import type { WithSpooledFile } from '../files/file-reply';
import type { Refusal } from './refusal';
import type { Services } from './services';
import type { Work } from './work';

export interface Caller {
  sessionId: string;
  userId: string;
  role: Role | null;
  merchantId: string | null;
}

interface CallerByAccess {
  public: null;
  session: Caller;
  member: Caller & { role: Role };
  reseller: Caller & { role: 'reseller' };
  merchant: Caller & { role: 'merchant'; merchantId: string };
}

/** What a read needs. A `Work` is one too, so that commands can share a query's code. */
export interface Reading extends Pick<Services, 'db' | 'settings' | 'tokens'> {
  now: Date;
}

interface ContextByKind {
  query: Reading;
  command: Work;
  action: Services & { ip: string };
}

type Context<Name extends EndpointName> = ContextByKind[Endpoints[Name]['kind']] & {
  caller: CallerByAccess[Endpoints[Name]['access']];
};

type RefusalsFrom<Specs> = {
  [Code in keyof Specs & string]: Refusal<
    Code,
    Specs[Code] extends { details: infer Schema } ? z.input<Schema> : undefined
  >;
}[keyof Specs & string];

/** What an endpoint may refuse with. */
export type RefusalOf<Name extends EndpointName> = RefusalsFrom<RefusalSpecs<Name>>;

/** What an endpoint answers with. Fields that its schema does not name are stripped. */
export type Reply<Name extends EndpointName> = WithSpooledFile<z.input<Endpoints[Name]['output']>>;

export type Handler<Name extends EndpointName> = (
  context: Context<Name>,
  input: z.output<Endpoints[Name]['input']>,
) => Promise<Reply<Name> | RefusalOf<Name>>;

export type Handlers = { [Name in EndpointName]: Handler<Name> };
