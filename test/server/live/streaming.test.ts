import { existsSync, readdirSync } from 'node:fs';
import { MINUTE, SECOND } from '@huoyuan/domain/time';
import { videoFolder } from '@huoyuan/server/live/playback';
import { MESSAGE } from '@huoyuan/server/live/rtmp/messages';
import { describe, expect, test } from 'vitest';
import { loopClip } from '../../../dev/live/clip';
import { scheduleStream } from '../../../dev/live/hosting';
import { StandInEncoder } from '../../../dev/live/stand-in-encoder';
import { listProduct } from '../../actors/listing';
import { newStream, ownSession, watch } from '../../actors/live';
import { worldForFile } from '../../support/world-for-file';
import { secondProcessOf, until } from './support';

const world = worldForFile();

async function get(sessionId, file = 'index.m3u8', server = world) {
  const response = await fetch(`${server.url}/live/${sessionId}/${file}`);
  const type = response.headers.get('content-type');
  return { status: response.status, type, text: await response.text() };
}
const statusOf = async (...address) => (await get(...address)).status;
const playlistOf = async (sessionId) => (await get(sessionId)).text;
const encoderOf = async (host) => (await ownSession(host)).encoder;

/** Connects an encoder, and sends so many whole segments. */
async function publish(stream, segments = 1) {
  const encoder = await StandInEncoder.connect(stream);
  encoder.sendClip(segments * SECOND + 100);
  await until(() => encoderOf(stream.host)).toMatchObject({ state: 'streaming' });
  return encoder;
}

test('a stream is private until Start, and gone with its key at End', async () => {
  const [host, viewer] = [await world.newMerchant('小满女装'), await world.newReseller()];
  const dress = await listProduct(host);
  const stream = { host, ...(await scheduleStream(host, { pinnedProductIds: [dress.id] })) };
  const { sessionId } = stream;
  const listed = async () => (await viewer.call('listLiveSessions', {})).items;
  expect(await ownSession(host)).toMatchObject({
    state: 'scheduled',
    encoder: { state: 'absent' },
  });
  await expect(scheduleStream(host)).rejects.toThrow('alreadyOpen');

  const encoder = await publish(stream);
  expect((await encoderOf(host)).keyframeSeconds).toBe(1);
  expect(await listed()).toEqual([]);
  expect(await viewer.outcome('getLiveRoom', { sessionId })).toBe('notFound');
  expect(await viewer.outcome('getChatToken', { sessionId })).toBe('notFound');
  expect([await statusOf(sessionId), await statusOf(sessionId, '0.ts')]).toEqual([404, 404]);
  expect((await fetch(`${world.url}/media/live/${sessionId}/0.ts`)).ok).toBe(false);

  await host.call('startLiveSession', { sessionId });
  const room = await viewer.call('getLiveRoom', { sessionId });
  expect(await listed()).toMatchObject([
    { shopName: '小满女装', pinnedProducts: [{ id: dress.id }] },
  ]);
  expect(JSON.stringify([room, await listed()])).not.toContain(stream.streamKey);
  expect(await (await fetch(world.url + room.playbackUrl)).text()).toContain('\n0.ts');
  expect((await get(sessionId, '0.ts')).type).toBe('video/mp2t');
  expect([await statusOf(sessionId, '9.ts'), await statusOf(sessionId, '..%2F')]).toEqual([
    404, 404,
  ]);

  await host.call('endLiveSession', { sessionId });
  expect(await encoder.disconnected).toBe('The stream has ended');
  await expect(StandInEncoder.connect(stream)).rejects.toThrow('The stream key is wrong');
  expect(await ownSession(host)).toMatchObject({ state: 'ended', endedBy: 'host', encoder: null });
  expect(await host.outcome('startLiveSession', { sessionId })).toBe('ended');
  expect(await listed()).toEqual([]);
  await until(() => statusOf(sessionId, '0.ts')).toBe(404);

  await world.runJobs('clearEndedStreams');
  expect(existsSync(videoFolder(world.services.settings, sessionId))).toBe(false);
});

describe('the listener refuses', () => {
  test.each(['0123456789abcdef', '', "'; --", 'a\0b'])('the wrong key %j', async (streamKey) => {
    const stream = { ...(await newStream(world)), streamKey };
    await expect(StandInEncoder.connect(stream)).rejects.toThrow('The stream key is wrong');
  });

  test('play, even with the right key', async () => {
    const stream = await newStream(world);
    await expect(StandInEncoder.connect(stream, 'play')).rejects.toThrow('only takes streams in');
  });

  test('all but one of several encoders that connect at once', async () => {
    const stream = await newStream(world);
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => StandInEncoder.connect(stream)));
    expect(tries.flatMap((each) => each.reason?.message ?? [])).toEqual(
      Array(3).fill('Another encoder is already publishing'),
    );
  });

  test.each([
    ['H.265 (HEVC)', MESSAGE.video, '\x90hvc1'],
    ['H.265 (HEVC)', MESSAGE.video, '\x1c'],
    ['AV1', MESSAGE.video, '\x90av01'],
    ['MP3', MESSAGE.audio, '\x2f'],
    ['Opus', MESSAGE.audio, '\x90Opus'],
  ])('%s by name, until a usable stream comes', async (codec, type, header) => {
    const stream = await newStream(world);
    const encoder = await StandInEncoder.connect(stream);
    encoder.send({ type, streamId: 1, timestamp: 0, payload: Buffer.from(header, 'latin1') });

    expect(await encoder.disconnected).toContain(`${codec} is not supported`);
    expect((await encoderOf(stream.host)).fault).toEqual({ kind: 'unsupportedCodec', codec });
    await publish(stream);
    expect((await encoderOf(stream.host)).fault).toBeNull();
  });
});

test('a dropped encoder resumes in the same playlist, after a break', async () => {
  const stream = await newStream(world);
  const encoder = await publish(stream, 2);
  const viewer = await watch(await world.newReseller(), stream.sessionId);
  expect(viewer.status().hasVideo).toBe(true);

  await encoder.drop();
  await until(viewer.status).toMatchObject({ hasVideo: false, hasEnded: false });

  await publish(stream);
  await until(viewer.status).toMatchObject({ hasVideo: true });
  expect(await playlistOf(stream.sessionId)).toContain(
    '1.ts\n#EXT-X-DISCONTINUITY\n#EXTINF:1.000,\n2.ts\n',
  );
});

test('an encoder that comes back without sound leaves no segment with sound listed', async () => {
  const stream = await newStream(world);
  await (await publish(stream, 2)).drop();
  await until(() => encoderOf(stream.host)).toMatchObject({ state: 'absent' });

  const encoder = await StandInEncoder.connect(stream);
  for (const message of loopClip()) {
    if (message.timestamp > SECOND + 100) break;
    if (message.type === MESSAGE.video) encoder.send(message);
  }
  await until(() => encoderOf(stream.host)).toMatchObject({ state: 'streaming' });

  expect(await playlistOf(stream.sessionId)).toContain(
    'MEDIA-SEQUENCE:2\n#EXT-X-DISCONTINUITY-SEQUENCE:0\n#EXT-X-DISCONTINUITY\n#EXTINF:1.000,\n2.ts\n',
  );
});

test('a long stream keeps only its latest segments on disk', async () => {
  const stream = await newStream(world);
  await (await publish(stream, 100)).drop();
  await until(() => encoderOf(stream.host)).toMatchObject({ state: 'absent' });

  expect(await playlistOf(stream.sessionId)).toContain('#EXT-X-MEDIA-SEQUENCE:94');
  expect(readdirSync(videoFolder(world.services.settings, stream.sessionId))).toHaveLength(14);
});

test('another process serves the video, refuses a second encoder and ends the stream', async () => {
  const other = await secondProcessOf(world);
  const stream = await newStream(world);
  const encoder = await publish(stream);

  expect(await statusOf(stream.sessionId, '0.ts', other)).toBe(200);
  const viaOther = { ...stream, serverUrl: other.services.settings.rtmpUrl };
  await expect(StandInEncoder.connect(viaOther)).rejects.toThrow('already publishing');

  await other.as(stream.host).call('endLiveSession', { sessionId: stream.sessionId });
  expect(await encoder.disconnected).toBe('The stream has ended');
});

test('a lease that nobody renews passes to the next encoder', async () => {
  const stream = await newStream(world);
  const stuck = await publish(stream);
  world.clock.advance(20 * SECOND);
  expect((await encoderOf(stream.host)).state).toBe('absent');

  await publish(stream);
  await stuck.disconnected;
  expect((await encoderOf(stream.host)).state).toBe('streaming');
});

test('two minutes without video end a stream on air, and no other', async () => {
  const [silent, playing] = [await newStream(world), await newStream(world)];
  const rehearsing = await world.newMerchant();
  await scheduleStream(rehearsing);

  world.clock.advance(1.5 * MINUTE);
  await publish(playing);
  await world.runJobs('endSilentStreams');
  expect((await ownSession(silent.host)).state).toBe('live');

  world.clock.advance(0.5 * MINUTE);
  await world.runJobs('endSilentStreams');
  expect(await ownSession(silent.host)).toMatchObject({ state: 'ended', endedBy: 'silence' });
  expect((await ownSession(playing.host)).state).toBe('live');
  expect((await ownSession(rehearsing)).state).toBe('scheduled');
});
