import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CHAT_SOCKET_PATH, chatRequestSchema } from '@huoyuan/contract/chat-socket';
import { CLOSE_SIGNED_OUT, helloSchema, SOCKET_PATH } from '@huoyuan/contract/socket';
import { CLOSE_BAD_MESSAGE, MAX_MESSAGE_BYTES } from '@huoyuan/server/http/sockets';
import { afterEach, expect, test } from 'vitest';
import WebSocket from 'ws';
import { newStream } from '../actors/live';
import { worldForFile } from '../support/world-for-file';
import { mutationsOf } from './mutations';
import { brief } from './send';

const world = worldForFile();

const CLOSE_NOT_UTF8 = 1007;
const CLOSE_TOO_LARGE = 1009;
const CLEAN_CLOSES = [CLOSE_BAD_MESSAGE, CLOSE_NOT_UTF8, CLOSE_TOO_LARGE, CLOSE_SIGNED_OUT];

const MALFORMED = [
  '',
  '{"type":',
  '['.repeat(2000) + ']'.repeat(2000),
  'x'.repeat(MAX_MESSAGE_BYTES + 1),
  Buffer.of(0xff, 0xfe),
];

function badMessages(schema, valid: object) {
  const mutated = mutationsOf(schema, valid).map((data) => ({
    data,
    mayPass: schema.safeParse(JSON.parse(data)).success,
  }));
  return [...mutated, ...MALFORMED.map((data) => ({ data, mayPass: false }))];
}

/** Sends the message on a socket of its own, after a valid hello if one is given. */
async function expectCleanEnd(path: string, { data, mayPass }, hello?: object) {
  const socket = new WebSocket(world.url.replace('http', 'ws') + path);
  await once(socket, 'open');
  if (hello) {
    socket.send(JSON.stringify(hello));
    await once(socket, 'message');
  }

  const closed = once(socket, 'close').then(([code]) => code);
  const answered = once(socket, 'message').then(() => 'answered');
  socket.send(data, { binary: false });
  const end = await (mayPass ? Promise.race([closed, answered]) : closed);
  socket.close();
  expect(end, brief(data)).toBeOneOf([...CLEAN_CLOSES, 'answered']);
}

afterEach(() => expect(world.takeErrors()).toEqual([]));

test('the push socket closes cleanly on a bad message, before and after hello', async () => {
  const hello = { type: 'hello', token: (await world.newReseller()).token };

  for (const message of badMessages(helloSchema, hello)) {
    await expectCleanEnd(SOCKET_PATH, message);
    await expectCleanEnd(SOCKET_PATH, message, hello);
  }
});

test('the chat socket closes cleanly on a bad message, before and after hello', async () => {
  const { host, sessionId } = await newStream(world);
  const helloOf = async (viewer) => ({
    type: 'hello',
    ...(await viewer.call('getChatToken', { sessionId })),
  });
  const valid = { ...(await helloOf(host)), id: randomUUID(), text: '你好' };
  const messages = badMessages(chatRequestSchema, valid);

  for (const message of messages) await expectCleanEnd(CHAT_SOCKET_PATH, message);
  // A viewer each, since one viewer's posts would soon be refused unread for coming too fast.
  await Promise.all(
    messages.map(async (message) =>
      expectCleanEnd(CHAT_SOCKET_PATH, message, await helloOf(await world.newReseller())),
    ),
  );
});
