import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { newStream, ownSession } from '../../actors/live';
import { worldForFile } from '../../support/world-for-file';
import { until } from './support';

const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

const PICTURE = '-f lavfi -i testsrc=size=320x240:rate=25';
const SOUND = '-f lavfi -i sine=sample_rate=44100';
const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p -sc_threshold 0';

const ffmpeg = (options: string) =>
  promisify(execFile)('ffmpeg', `-nostdin -v error ${options}`.split(' '));
const publish = ({ serverUrl, streamKey }, options: string) =>
  ffmpeg(`${options} -f flv ${serverUrl}/${streamKey}`);

describe.runIf(hasFfmpeg || process.env.CI)('with the real ffmpeg', () => {
  const world = worldForFile();
  const encoderOf = async ({ host }) => (await ownSession(host)).encoder;

  /** Decodes the first three segments as served, and counts the frames of each track. */
  async function decode(stream) {
    await until(() => encoderOf(stream)).toMatchObject({ state: 'absent', fault: null });
    const urls = [0, 1, 2].map((number) => `${world.url}/live/${stream.sessionId}/${number}.ts`);
    const decoding = ffmpeg('-xerror -i - -f framecrc -');
    for (const url of urls) {
      decoding.child.stdin.write(Buffer.from(await (await fetch(url)).arrayBuffer()));
    }
    decoding.child.stdin.end();

    const { stdout, stderr } = await decoding;
    expect(stderr).toBe('');
    expect(stdout).toContain('320x240');
    const framesOf = (track) => stdout.split('\n').filter((line) => line.startsWith(`${track},`));
    return { video: framesOf(0).length, audio: framesOf(1).length };
  }

  test('H.264 with B-frames and AAC come out whole, also hours into a stream', async () => {
    const stream = await newStream(world);
    // From 16,777.215 s on, RTMP needs extended timestamps.
    await publish(
      stream,
      `${PICTURE} ${SOUND} ${H264} -g 25 -bf 2 -c:a aac -t 3.5 -output_ts_offset 16776`,
    );
    const { video, audio } = await decode(stream);
    expect(video).toBe(75);
    expect(audio).toBeCloseTo((3 * 44_100) / 1024, -1);
  });

  test('a stream without sound plays too', async () => {
    const stream = await newStream(world);
    await publish(stream, `${PICTURE} ${H264} -g 25 -t 3.5 -output_ts_offset 20000`);
    expect(await decode(stream)).toEqual({ video: 75, audio: 0 });
  });

  test("OBS's default keyframe interval is measured, and End stops the encoder", async () => {
    const stream = await newStream(world);
    const exit = publish(stream, `-readrate 20 ${PICTURE} ${H264} -g 250 -t 1200`).catch(
      (error) => error,
    );
    await until(() => encoderOf(stream)).toMatchObject({ keyframeSeconds: 10 });

    await stream.host.call('endLiveSession', { sessionId: stream.sessionId });
    expect((await exit).stderr).toContain('The stream has ended');
  });

  test('a wrong key and an unsupported codec are named', async () => {
    const stream = await newStream(world);
    await expect(publish({ ...stream, streamKey: 'wrong' }, `${PICTURE} -t 1`)).rejects.toThrow(
      'The stream key is wrong',
    );
    await expect(publish(stream, `-re ${PICTURE} -c:v flv -t 30`)).rejects.toThrow(
      'Sorenson H.263 is not supported',
    );
  });
});
