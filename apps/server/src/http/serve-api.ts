import { Readable } from 'node:stream';
import {
  type Access,
  type Endpoint,
  IDEMPOTENCY_HEADER,
  idempotencyKey,
  MAX_BODY_BYTES,
} from '@huoyuan/contract/endpoint';
import { type EndpointName, endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import { describeApi } from '@huoyuan/contract/openapi';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { compile, type ZodError } from 'zod';
import type { Authenticate } from '../accounts/authenticate';
import { hasFile, streamReply } from '../files/file-reply';
import type { Caller, Handlers } from '../kernel/handler';
import { runOnce } from '../kernel/idempotency';
import { isRefusal, type Refusal, refuse } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { networkOf } from './network-of';
import { invalidInput, sendRefusal } from './refusals';

interface Api {
  services: Services;
  handlers: Handlers;
  authenticate: Authenticate;
}

/** `Handlers` has matched each handler with its endpoint; here they are all served alike. */
type AnyHandler = (context: object, input: unknown) => Promise<unknown>;

const MAX_ISSUES_NAMED = 20;

/** Serves every endpoint of the contract at `POST /api/<name>`. */
export function serveApi(app: FastifyInstance, api: Api): void {
  let document: string | undefined;
  app.get('/api/openapi.json', (_request, reply) => {
    document ??= JSON.stringify(describeApi());
    return reply.type('application/json').send(document);
  });

  for (const name of endpointNames) {
    const { maxBodyBytes = MAX_BODY_BYTES, refusals }: Endpoint = endpoints[name];
    let endpoint: Endpoint | undefined;
    app.post(`/api/${name}`, { bodyLimit: maxBodyBytes }, async (request, reply) => {
      endpoint ??= withCompiledSchemas(endpoints[name]);
      const outcome = await answer(api, name, endpoint, request);
      if (outcome instanceof Readable) reply.type('application/json; charset=utf-8');
      return isRefusal(outcome) ? sendRefusal(reply, outcome, refusals) : outcome;
    });
  }
}

/** Done at an endpoint's first call, since compiling them all would slow the start. */
function withCompiledSchemas(endpoint: Endpoint): Endpoint {
  return { ...endpoint, input: compile(endpoint.input), output: compile(endpoint.output) };
}

async function answer(
  api: Api,
  name: EndpointName,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<unknown> {
  const { services } = api;

  const caller = await admit(api.authenticate, endpoint.access, request);
  if (isRefusal(caller)) return caller;
  request.userId = caller?.userId;

  const input = endpoint.input.safeParse(request.body ?? {});
  if (!input.success) return describeIssues(input.error);

  const handle = async (context: object): Promise<unknown> => {
    const outcome = await (api.handlers[name] as AnyHandler)({ caller, ...context }, input.data);
    if (hasFile(outcome)) return streamReply(endpoint.output, outcome);
    return isRefusal(outcome) ? outcome : endpoint.output.parse(outcome);
  };

  switch (endpoint.kind) {
    case 'query': {
      const { db, settings, tokens, clock } = services;
      return handle({ db, settings, tokens, now: clock.now() });
    }
    case 'action':
      return handle({ ip: networkOf(request.ip), ...services });
    case 'command': {
      // A key belongs to a user, so no command is public.
      if (!caller) return refuse('signedOut');
      const key = idempotencyKey.safeParse(request.headers[IDEMPOTENCY_HEADER]);
      if (!key.success) return invalidInput(IDEMPOTENCY_HEADER, idempotencyKey.description ?? '');
      const keyed = { userId: caller.userId, key: key.data, content: [name, input.data] };
      return runOnce(services, keyed, handle);
    }
  }
}

async function admit(
  authenticate: Authenticate,
  access: Access,
  request: FastifyRequest,
): Promise<Caller | Refusal | null> {
  if (access === 'public') return null;
  const caller = await authenticate(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  if (isRefusal(caller) || access === 'session') return caller;
  const isAllowed = access === 'member' ? caller.role !== null : caller.role === access;
  return isAllowed ? caller : refuse('forbidden');
}

function describeIssues(error: ZodError): Refusal {
  const issues = error.issues
    .slice(0, MAX_ISSUES_NAMED)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  return refuse('invalidInput', { issues });
}
