import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, MAX_BODY_BYTES } from '@huoyuan/contract/endpoint';
import { type EndpointName, endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import { expect, test } from 'vitest';
import { cases } from '../access/every-case';
import { worldForFile } from '../support/world-for-file';
import { mutationsOf } from './mutations';
import { brief, type RawRequest, send } from './send';

const world = worldForFile();

const signedOut = (input: object) => async () => ({ caller: { token: '' }, input });
const validCalls = {
  ...cases,
  requestCode: signedOut({ login: '13800001234' }),
  auth: signedOut({ login: '13800001234', code: '123456', password: 'a long password' }),
};

function post(name: EndpointName, { token }, { headers, body }: Partial<RawRequest>) {
  return send(world, {
    method: 'POST',
    path: `/api/${name}`,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${token}`,
      [IDEMPOTENCY_HEADER]: randomUUID(),
      ...headers,
    },
    body,
  });
}

/** Requests that are wrong before any field is looked at. */
function malformed(name: EndpointName, input: unknown): Partial<RawRequest>[] {
  const { kind, access, maxBodyBytes = MAX_BODY_BYTES } = endpoints[name];
  const body = JSON.stringify(input);
  return [
    { body: body.slice(0, -1) },
    { body: Uint8Array.of(0xff, 0xfe, 0) },
    { body: '{"__proto__":{"role":"merchant"}}' },
    { body: '['.repeat(20_000) + ']'.repeat(20_000) },
    { body, headers: { 'content-type': 'application/xml' } },
    { body, headers: { 'content-length': String(maxBodyBytes + 1), connection: 'close' } },
    access !== 'public' && { body, headers: { authorization: 'Bearer a.b.\xff' } },
    kind === 'command' && { body, headers: { [IDEMPOTENCY_HEADER]: "it's no key" } },
  ].filter(Boolean);
}

/** An extreme value that was stored must not break what reads it. A failure reports itself. */
async function readBack({ caller, input }) {
  const hers = ['session', 'member', caller.account?.role];
  for (const name of endpointNames) {
    const { kind, access, input: schema } = endpoints[name];
    const isRead = kind === 'query' && /^(get|list)/.test(name) && hers.includes(access);
    if (isRead && schema.safeParse(input).success) {
      await post(name, caller, { body: JSON.stringify(input) });
    }
  }
}

const isRefusal = (status: number) => status >= 400 && status < 500;

test.each(endpointNames)('%s refuses bad input, and survives extreme input', async (name) => {
  const { input: schema } = endpoints[name];
  const arrange = async () => {
    const { caller, input } = await validCalls[name](world);
    return { caller, input, bodies: mutationsOf(schema, input), isUsed: false };
  };
  let call = await arrange();
  const faults = [];

  for (const request of malformed(name, call.input)) {
    const { status } = await post(name, call.caller, request);
    if (!isRefusal(status)) faults.push(`${status} for ${brief(request)}`);
  }

  const attempt = (index: number) => post(name, call.caller, { body: call.bodies[index] });

  for (const index of call.bodies.keys()) {
    let { status } = await attempt(index);
    // An order ships once, so after one success the rest would get no further than its state.
    if (call.isUsed && status === 409) {
      await readBack(call);
      call = await arrange();
      ({ status } = await attempt(index));
    }
    call.isUsed ||= status === 200 && endpoints[name].kind !== 'query';

    const mayPass = schema.safeParse(JSON.parse(call.bodies[index]) ?? {}).success;
    if (!isRefusal(status) && !(mayPass && status === 200)) {
      faults.push(`${status} for ${brief(call.bodies[index])}`);
    }
  }
  if (call.isUsed) await readBack(call);

  expect([...faults, ...world.takeErrors().map(String)]).toEqual([]);
});
