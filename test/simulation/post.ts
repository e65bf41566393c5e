import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';

export interface Message {
  path: string;
  headers?: Record<string, string>;
  body: object;
}

export interface Answer {
  status: number;
  text: string;
}

const PATIENCE_MS = 120_000;

/** It drops an idle connection long before a server would, so that only a kill breaks one. */
const agent = new Agent({ keepAlive: true, timeout: 10_000 });

function open(origin: string, { path, headers }: Message) {
  const outgoing = request(origin + path, {
    agent,
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    timeout: PATIENCE_MS,
  });
  // Whoever awaits the response or its body gets the error too.
  outgoing.on('error', () => {});
  return outgoing.on('timeout', () => outgoing.destroy(new Error('No answer in two minutes')));
}

/** One try. The app's client would hide what the simulation looks for, by retrying a 5xx. */
export async function post(origin: string, message: Message): Promise<Answer> {
  const outgoing = open(origin, message).end(JSON.stringify(message.body));
  const [response] = await once(outgoing, 'response');
  return { status: response.statusCode, text: await text(response) };
}

/** Drops the connection before the end of the body. */
export function postHalf(origin: string, message: Message) {
  const outgoing = open(origin, message);
  outgoing.write(JSON.stringify(message.body).slice(0, -1), () => outgoing.destroy());
  return new Promise<null>((resolve) => outgoing.on('close', () => resolve(null)));
}
