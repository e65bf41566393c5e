import { once } from 'node:events';
import { connect } from 'node:net';
import { readPacket } from '@huoyuan/server/live/hls/flv-packets';
import { muxSegment } from '@huoyuan/server/live/hls/mux-segment';
import { Segmenter } from '@huoyuan/server/live/hls/segmenter';
import { bigEndian } from '@huoyuan/server/live/rtmp/amf0';
import { CHALLENGE_BYTES } from '@huoyuan/server/live/rtmp/handshake';
import { RTMP_LIMITS } from '@huoyuan/server/live/rtmp/limits';
import { listenForEncoders } from '@huoyuan/server/live/rtmp/listener';
import {
  commandMessage,
  controlMessage,
  encodeMessage,
  MESSAGE,
} from '@huoyuan/server/live/rtmp/messages';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loopClip } from '../../../dev/live/clip';
import { until } from './support';

const wire = (...messages) => Buffer.concat(messages.map((message) => encodeMessage(message)));
const HANDSHAKE = Buffer.concat([Buffer.of(3), Buffer.alloc(2 * CHALLENGE_BYTES)]);
const PUBLISH = wire(
  commandMessage(0, ['connect', 1, { app: 'live', tcUrl: 'rtmp://localhost/live' }]),
  commandMessage(0, ['createStream', 2, null]),
  commandMessage(1, ['publish', 3, null, 'key', 'live']),
);

const clip = [];
for (const message of loopClip()) {
  if (message.timestamp > 1100) break;
  clip.push(message);
}

/** The listener and the remuxer, taking any key. */
async function startListener(limits = {}) {
  const seen = { faults: [], segments: 0 };
  const listener = await listenForEncoders({
    host: '127.0.0.1',
    port: 0,
    limits: { ...RTMP_LIMITS, ...limits },
    onFault: (error) => seen.faults.push(error),
    async receive(publisher) {
      const segmenter = new Segmenter();
      for await (const message of publisher.media()) {
        const packet = readPacket(message);
        const segment = packet && segmenter.add(packet);
        if (segment && (await muxSegment(segment)).length > 0) seen.segments += 1;
      }
    },
  });
  onTestFinished(() => listener.close());

  /** `reply` is all that the listener said, once the connection has closed. */
  function dial(...bytes: Uint8Array[]) {
    const socket = connect(listener.port, '127.0.0.1').on('error', () => {});
    socket.write(Buffer.concat(bytes));
    let said = '';
    socket.on('data', (data) => (said += data.toString('latin1')));
    return { socket, reply: new Promise((resolve) => socket.on('close', () => resolve(said))) };
  }

  async function sendAndHangUp(...bytes: Uint8Array[]) {
    const { socket, reply } = dial(...bytes);
    socket.end();
    await reply;
  }

  return { seen, dial, sendAndHangUp };
}

const chunkHeader = (chunkStream, length) =>
  Buffer.concat([Buffer.of(chunkStream, 0, 0, 0), bigEndian(length, 3), Buffer.of(9, 1, 0, 0, 0)]);
const filler = (bytes) =>
  wire({ type: 18, streamId: 1, timestamp: 0, payload: Buffer.alloc(bytes) });
const nested = (depth) => (depth === 0 ? null : { inner: nested(depth - 1) });

describe('refuses by name', () => {
  test.each([
    ['A message is too large', [chunkHeader(4, 100_000)]],
    ['A message is too large', [PUBLISH, chunkHeader(4, 5_000_000)]],
    [
      'A message is too large',
      [PUBLISH, chunkHeader(4, 3_000_000), Buffer.alloc(128), chunkHeader(5, 3_000_000)],
    ],
    ['Too much data before publishing', Array(40).fill(filler(1000))],
    ['Too many chunk streams', Array.from({ length: 17 }, (_, n) => chunkHeader(n + 2, 0))],
    ['The chunk size is too small', [wire(controlMessage(MESSAGE.setChunkSize, bigEndian(1, 4)))]],
    ['A command is nested too deeply', [wire(commandMessage(0, ['connect', 1, nested(20)]))]],
    ['The bitrate is too high', [PUBLISH, ...Array(101).fill(filler(0))]],
    ['The bitrate is too high', [PUBLISH, filler(60_000)]],
  ])('%s (%#)', async (reason, bytes) => {
    const { seen, dial } = await startListener({ rateMessages: 100, rateBytes: 50_000 });
    expect(await dial(HANDSHAKE, ...bytes).reply).toContain(reason);
    expect(seen.faults).toEqual([]);
  });
});

test('another protocol gets no answer', async () => {
  const { dial } = await startListener();
  expect(await dial(Buffer.from('GET / HTTP/1.1\r\n\r\n')).reply).toBe('');
});

test('a connection that never asks to publish is dropped', async () => {
  const { dial } = await startListener({ admissionMs: 50, idleMs: 600_000 });
  expect(await dial(HANDSHAKE).reply).not.toContain('Publishing');
});

test('a publisher that falls silent is dropped', async () => {
  const { dial } = await startListener({ admissionMs: 600_000, idleMs: 300 });
  expect(await dial(HANDSHAKE, PUBLISH).reply).toContain('Publishing');
});

test.each(['strangers', 'strangersPerAddress'])(
  'the oldest of too many %s gives way',
  async (limit) => {
    const { seen, dial, sendAndHangUp } = await startListener({ [limit]: 2 });
    const [oldest, younger] = [dial(HANDSHAKE), dial(HANDSHAKE)];
    await once(younger.socket, 'data');

    await sendAndHangUp(HANDSHAKE, PUBLISH, wire(...clip));
    await oldest.reply;
    expect(younger.socket.destroyed).toBe(false);
    await until(() => seen.segments).toBe(1);
  },
);

describe('fuzzed', () => {
  // Headers sit at the start of things, so half of the damage is done there.
  const position = fc.oneof(fc.nat(40), fc.nat());
  const damage = fc.array(fc.tuple(position, fc.nat(3), fc.uint8Array({ maxLength: 4 })), {
    minLength: 1,
  });
  const damaged = (bytes: Buffer, edits) =>
    edits.reduce((result, [at, removed, inserted]) => {
      const start = at % (result.length + 1);
      return Buffer.concat([result.subarray(0, start), inserted, result.subarray(start + removed)]);
    }, bytes);

  const anyMessage = fc.record({
    type: fc.oneof(fc.constantFrom(...Object.values(MESSAGE)), fc.nat(255)),
    streamId: fc.nat(2),
    timestamp: fc.nat(2 ** 32 - 1),
    payload: fc.uint8Array({ maxLength: 300 }).map(Buffer.from),
  });
  const anyCommand = fc
    .tuple(fc.constantFrom('connect', 'createStream', 'publish', 'play'), fc.array(fc.jsonValue()))
    .map(([name, values]) => commandMessage(0, [name, ...values]));
  const clipIndex = fc.oneof(fc.nat(4), fc.nat(clip.length - 1));
  const withChanged = (index, change) =>
    Buffer.concat([PUBLISH, wire(...clip.with(index, { ...clip[index], ...change }))]);

  test.each([
    ['noise', fc.uint8Array({ maxLength: 2000, size: 'max' })],
    ['arbitrary commands', fc.array(anyCommand).map((commands) => wire(...commands))],
    [
      'arbitrary messages',
      fc.array(anyMessage).map((messages) => Buffer.concat([PUBLISH, wire(...messages)])),
    ],
    ['a damaged session', damage.map((edits) => damaged(withChanged(0, {}), edits))],
    [
      'a damaged frame',
      fc
        .tuple(clipIndex, damage)
        .map(([index, edits]) =>
          withChanged(index, { payload: damaged(clip[index].payload, edits) }),
        ),
    ],
    [
      'a wild timestamp',
      fc
        .tuple(clipIndex, fc.nat(2 ** 32 - 1))
        .map(([index, timestamp]) => withChanged(index, { timestamp })),
    ],
  ])('with %s, it neither fails nor hangs, and serves the next encoder', async (_, input) => {
    const { seen, sendAndHangUp } = await startListener();
    await fc.assert(
      fc.asyncProperty(input, async (bytes) => {
        await sendAndHangUp(HANDSHAKE, bytes);
        expect(seen.faults).toEqual([]);
      }),
      { numRuns: Number(process.env.FUZZ_RUNS ?? 100) },
    );

    const before = seen.segments;
    await sendAndHangUp(HANDSHAKE, PUBLISH, wire(...clip));
    await until(() => seen.segments).toBeGreaterThan(before);
    expect(seen.faults).toEqual([]);
  });
});
