import axios, { isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { z } from 'zod';
import type { Call, CallOptions, Input, Output, Problem, Result } from './calls';
import { type Endpoint, IDEMPOTENCY_HEADER } from './endpoint';
import { type EndpointName, endpoints } from './endpoints';
import { unreachable } from './problems';

export interface ClientOptions {
  serverUrl: string;
  timeoutMs?: number;
  /** The first retry waits about twice this, and the second four times. */
  backoffMs?: number;
}

const RETRIES = 2;

const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

/** Makes the typed client. It retries twice, with backoff, after no answer or a 5xx. */
export function createClient({
  serverUrl,
  timeoutMs = 10_000,
  backoffMs = 150,
}: ClientOptions): Call {
  // The API never redirects, and under Node each call pays for being ready to follow one.
  const http = axios.create({ baseURL: `${serverUrl}/api`, maxRedirects: 0 });
  axiosRetry(http, {
    retries: RETRIES,
    // Every call may be repeated: a command carries its key, and an action resumes.
    retryCondition: ({ response }) => !response || response.status >= 500,
    retryDelay: (retry) => exponentialDelay(retry, undefined, backoffMs),
    shouldResetTimeout: true,
  });

  return async <Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    { token, key }: CallOptions = {},
  ): Promise<Result<Name>> => {
    const endpoint: Endpoint = endpoints[name];
    try {
      const { data } = await http.post<unknown>(name, input, {
        timeout: endpoint.timeoutMs ?? timeoutMs,
        headers: { authorization: token && `Bearer ${token}`, [IDEMPOTENCY_HEADER]: key },
      });
      return { ok: true, value: endpoint.output.parse(data) as Output<Name> };
    } catch (error) {
      // A body that is not ours came from something in between, such as a proxy or a Wi-Fi portal.
      const sent = problemSchema.safeParse(isAxiosError(error) ? error.response?.data : undefined);
      return { ok: false, problem: sent.success ? (sent.data as Problem<Name>) : unreachable };
    }
  };
}
