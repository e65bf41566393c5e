import { groupBy } from '@huoyuan/domain/collections';
import { z } from 'zod';
import {
  type Endpoint,
  IDEMPOTENCY_HEADER,
  idempotencyKey,
  type RefusalSpec,
  statusOf,
} from './endpoint';
import { endpointNames, endpoints } from './endpoints';
import { commonRefusals } from './problems';

/** The OpenAPI 3.1 document of the whole contract. */
export function describeApi(): object {
  return {
    openapi: '3.1.0',
    info: { title: 'Huoyuan', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths: Object.fromEntries(
      endpointNames.map((name) => [`/api/${name}`, { post: describe(name, endpoints[name]) }]),
    ),
  };
}

function describe(name: string, endpoint: Endpoint): object {
  const { summary, kind, access, input, output, refusals } = endpoint;
  const schema = z.toJSONSchema(idempotencyKey);
  const keyHeader = { name: IDEMPOTENCY_HEADER, in: 'header', required: true, schema };
  return {
    operationId: name,
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: kind === 'command' ? [keyHeader] : [],
    requestBody: { required: true, content: asJson(input, 'input') },
    responses: {
      200: { description: 'Done', content: asJson(output, 'output') },
      ...describeRefusals({ ...commonRefusals, ...refusals }),
    },
  };
}

function describeRefusals(refusals: Record<string, RefusalSpec>): object {
  const byStatus = groupBy(Object.entries(refusals), ([, spec]) => statusOf(spec));
  return Object.fromEntries(
    [...byStatus].map(([status, specs]) => {
      const bodies = specs.map(([code, { details }]) =>
        z.object({ code: z.literal(code), message: z.string(), ...(details && { details }) }),
      );
      const description = specs
        .map(([code, { message }]) => `- \`${code}\`: ${message}`)
        .join('\n');
      return [status, { description, content: asJson(z.union(bodies), 'output') }];
    }),
  );
}

function asJson(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io }) } };
}
