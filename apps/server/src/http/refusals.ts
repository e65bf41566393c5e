import { type RefusalSpec, statusOf } from '@huoyuan/contract/endpoint';
import { commonRefusals } from '@huoyuan/contract/problems';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Report } from '../kernel/report';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set once the caller is known, for logs and error reports. */
    userId?: string;
  }
}

export function sendRefusal(
  reply: FastifyReply,
  { code, details }: Refusal,
  declared: Record<string, RefusalSpec> = {},
): FastifyReply {
  const specs: Record<string, RefusalSpec> = { ...commonRefusals, ...declared };
  const spec = specs[code];
  if (!spec) throw new Error(`The refusal ${code} is not declared`);
  return reply
    .code(statusOf(spec))
    .send({ code, message: spec.message, details: spec.details?.parse(details) });
}

export function invalidInput(path: string, message: string): Refusal {
  return refuse('invalidInput', { issues: [{ path, message }] });
}

/** The one error handler: a bad request is named, and a 5xx says nothing of its cause. */
export function answerErrors(app: FastifyInstance, report: Report): void {
  app.decorateRequest('userId');
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, refuse('unknownEndpoint')));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status === 413) return sendRefusal(reply, refuse('tooLarge'));
    if (status < 500) {
      const spec = { ...commonRefusals.invalidInput, status };
      return sendRefusal(reply, invalidInput('', error.message), { invalidInput: spec });
    }
    const hasHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
    if (!hasHungUp) {
      report(error, { source: request.routeOptions.url ?? 'http', userId: request.userId });
    }
    return sendRefusal(reply, refuse('serverError'));
  });
}
