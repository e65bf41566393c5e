import { SECOND } from '@huoyuan/domain/time';
import type { EncodedPacket } from 'mediabunny';
import type { Frame } from './flv-packets';
import type { Segment, TrackData } from './segmenter';
import { UnusableStream } from './unusable-stream';

// mediabunny demands these fields of every track, but writes MPEG-TS from `description` alone.
const VIDEO_FIELDS = { codec: 'avc1.640028', codedWidth: 1, codedHeight: 1 };
const AUDIO_FIELDS = { codec: 'mp4a.40.2', sampleRate: 48_000, numberOfChannels: 2 };

/** Keeps the decode times of a stream's first B-frames above zero. */
const TIMESTAMP_OFFSET_SECONDS = 10;

/** A frame is a handful of units, or one for each row of macroblocks at the very most. */
const MAX_UNITS_PER_FRAME = 256;

/** Repacks a segment's frames as MPEG-TS, without decoding them. */
export async function muxSegment({ video, audio }: Segment): Promise<Uint8Array> {
  if (!hasWholeUnits(video)) throw new UnusableStream({ kind: 'damaged' });

  const bunny = await import('mediabunny');
  // Otherwise it prints an encoder's mistakes into our log.
  bunny.Logging.level = bunny.LogLevel.Silent;
  const target = new bunny.BufferTarget();
  const format = new bunny.MpegTsOutputFormat({ timestampOffset: TIMESTAMP_OFFSET_SECONDS });
  const output = new bunny.Output({ format, target });
  const videoSource = new bunny.EncodedVideoPacketSource('avc');
  const audioSource = new bunny.EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource);
  if (audio) output.addAudioTrack(audioSource);
  await output.start();

  const toPacket = ({ data, isKeyframe, presentAt }: Frame): EncodedPacket =>
    new bunny.EncodedPacket(data, isKeyframe ? 'key' : 'delta', presentAt / SECOND, 0);

  try {
    const videoMeta = { decoderConfig: { ...VIDEO_FIELDS, description: video.config } };
    for (const frame of video.frames) await videoSource.add(toPacket(frame), videoMeta);
    const audioMeta = { decoderConfig: { ...AUDIO_FIELDS, description: audio?.config } };
    for (const frame of audio?.frames ?? []) await audioSource.add(toPacket(frame), audioMeta);
    await output.finalize();
  } catch {
    // All of this happens in memory, so only the encoder's bytes can have been wrong.
    throw new UnusableStream({ kind: 'damaged' });
  }
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

/** H.264 frames are runs of length-prefixed units. mediabunny trusts those lengths. */
function hasWholeUnits({ config, frames }: TrackData): boolean {
  const prefixBytes = ((config[4] ?? 0) & 0b11) + 1;
  return frames.every(({ data }) => {
    let offset = 0;
    for (let units = 0; units < MAX_UNITS_PER_FRAME; units++) {
      if (offset + prefixBytes > data.length) break;
      offset += prefixBytes + data.readUIntBE(offset, prefixBytes);
    }
    return offset === data.length;
  });
}
