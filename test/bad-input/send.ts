import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { World } from '../support/world';

export interface RawRequest {
  method?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** Sends a request as it is written. `fetch` would tidy its path and headers. */
export async function send(world: World, { body, ...options }: RawRequest) {
  const outgoing = request(world.url, options).end(body);
  // The server may refuse, and hang up, before it has read the whole body.
  outgoing.on('error', () => {});
  const [response] = await once(outgoing, 'response');
  return { status: response.statusCode as number, text: await text(response) };
}

/** Enough of a request to recognise it in a failure. */
export function brief(value: unknown) {
  return JSON.stringify(value)
    ?.replace(/(.)\1{20,}/g, '$1…')
    .slice(0, 1000);
}
