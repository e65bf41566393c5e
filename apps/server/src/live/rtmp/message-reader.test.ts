import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeAmf, encodeAmf } from './amf0';
import { ByteReader } from './byte-reader';
import { RTMP_LIMITS } from './limits';
import { MessageReader } from './message-reader';
import { encodeMessage, MESSAGE } from './messages';

async function read(count: number, ...pieces: Buffer[]) {
  const reader = new MessageReader(new ByteReader(Readable.from(pieces)), RTMP_LIMITS);
  const messages = [];
  while (messages.length < count) messages.push(await reader.next());
  return messages;
}

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

test('messages arrive whole, wherever the network cuts them', async () => {
  const message = fc.record({
    type: fc.constantFrom(MESSAGE.audio, MESSAGE.video),
    streamId: fc.nat(),
    timestamp: fc.oneof(fc.nat(0xffffff + 1), fc.nat(2 ** 32 - 1)),
    payload: fc.uint8Array({ maxLength: 400, size: 'max' }).map(Buffer.from),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(message), fc.integer({ min: 1, max: 300 }), async (sent, step) => {
      const bytes = Buffer.concat(sent.map((each) => encodeMessage(each)));
      const pieces = [];
      for (let at = 0; at < bytes.length; at += step) pieces.push(bytes.subarray(at, at + step));
      expect(await read(sent.length, ...pieces)).toEqual(sent);
    }),
  );
});

test('shortened headers inherit from the one before', async () => {
  const messages = await read(
    4,
    hex('03 0003e8 000001 08 01000000 aa'),
    hex('83 000014 bb'),
    hex('c3 cc'),
    hex('43 000005 000002 09 dddd'),
  );
  expect(messages.map((each) => [each.timestamp, each.type, each.payload.toString('hex')])).toEqual(
    [
      [1000, MESSAGE.audio, 'aa'],
      [1020, MESSAGE.audio, 'bb'],
      [1040, MESSAGE.audio, 'cc'],
      [1045, MESSAGE.video, 'dddd'],
    ],
  );
});

test('a short message may overtake a long one, on chunk streams with long ids', async () => {
  const messages = await read(
    2,
    hex('00 07 000000 000081 09 01000000'),
    Buffer.alloc(128),
    hex('01 0701 000000 000001 08 01000000 aa'),
    hex('c1 0700 bb'),
  );
  expect(messages.map(({ payload }) => payload.length)).toEqual([1, 129]);
});

test('command values survive encoding', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue({ maxDepth: 2 })), (values) => {
      expect(decodeAmf(encodeAmf(values))).toEqual(values);
    }),
  );
});
