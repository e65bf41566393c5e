import { MESSAGE, type RtmpMessage } from '../rtmp/messages';
import { UnusableStream } from './unusable-stream';

export type Track = 'video' | 'audio';

export interface Frame {
  kind: 'frame';
  track: Track;
  isKeyframe: boolean;
  /** When it is decoded and when it is shown, in milliseconds. */
  decodeAt: number;
  presentAt: number;
  data: Buffer;
}

/** What a decoder needs before a track's first frame. */
interface DecoderConfig {
  kind: 'config';
  track: Track;
  data: Buffer;
}

export type Packet = Frame | DecoderConfig;

// Numbers are from the FLV specification, annex E; four-letter codes are Enhanced RTMP's.
const H264 = 7;
const AAC = 10;
const KEYFRAME = 1;
const ENHANCED_VIDEO = 0x80;
const ENHANCED_AUDIO = 9;
const CONFIG = 0;
const CODED_FRAME = 1;

const CODEC_NAMES: Record<Track, Record<number | string, string>> = {
  video: {
    2: 'Sorenson H.263',
    3: 'Screen Video',
    4: 'VP6',
    5: 'VP6',
    6: 'Screen Video',
    12: 'H.265 (HEVC)',
    13: 'AV1',
    hvc1: 'H.265 (HEVC)',
    av01: 'AV1',
    vp08: 'VP8',
    vp09: 'VP9',
    avc1: 'H.264 over Enhanced RTMP',
  },
  audio: {
    0: 'PCM',
    1: 'ADPCM',
    2: 'MP3',
    3: 'PCM',
    4: 'Nellymoser',
    5: 'Nellymoser',
    6: 'Nellymoser',
    7: 'G.711',
    8: 'G.711',
    11: 'Speex',
    14: 'MP3',
    '.mp3': 'MP3',
    Opus: 'Opus',
    fLaC: 'FLAC',
    'ac-3': 'AC-3',
    'ec-3': 'E-AC-3',
    mp4a: 'AAC over Enhanced RTMP',
  },
};

/** It is copied in front of every keyframe. Real ones are under 100 bytes. */
const MAX_CONFIG_BYTES = 4096;

/** Unwraps an audio or video message. Markers, such as the end of a sequence, give nothing. */
export function readPacket(message: RtmpMessage): Packet | undefined {
  if (message.payload.length === 0) return undefined;
  const packet = message.type === MESSAGE.video ? readVideo(message) : readAudio(message);
  if (packet?.kind === 'config' && packet.data.length > MAX_CONFIG_BYTES) {
    throw new UnusableStream({ kind: 'damaged' });
  }
  return packet;
}

function readVideo({ payload, timestamp }: RtmpMessage): Packet | undefined {
  const flags = payload.readUInt8();
  const codec = flags & ENHANCED_VIDEO ? fourLetterCode(payload) : flags & 0x0f;
  if (codec !== H264) throw unsupported('video', codec);

  const data = payload.subarray(5);
  if (data.length === 0) return undefined;
  if (payload[1] === CONFIG) return { kind: 'config', track: 'video', data };
  if (payload[1] !== CODED_FRAME) return undefined;
  const times = { decodeAt: timestamp, presentAt: timestamp + payload.readIntBE(2, 3) };
  return { kind: 'frame', track: 'video', isKeyframe: flags >> 4 === KEYFRAME, ...times, data };
}

function readAudio({ payload, timestamp }: RtmpMessage): Packet | undefined {
  const format = payload.readUInt8() >> 4;
  const codec = format === ENHANCED_AUDIO ? fourLetterCode(payload) : format;
  if (codec !== AAC) throw unsupported('audio', codec);

  const data = payload.subarray(2);
  if (data.length === 0) return undefined;
  if (payload[1] === CONFIG) return { kind: 'config', track: 'audio', data };
  const times = { decodeAt: timestamp, presentAt: timestamp };
  return { kind: 'frame', track: 'audio', isKeyframe: true, ...times, data };
}

function fourLetterCode(payload: Buffer): string {
  return payload.toString('latin1', 1, 5);
}

function unsupported(track: Track, codec: number | string): UnusableStream {
  const name = CODEC_NAMES[track][codec] ?? `Unknown ${track} codec`;
  return new UnusableStream({ kind: 'unsupportedCodec', codec: name });
}
