import { type AmfValue, bigEndian, encodeAmf } from './amf0';

/** The message types of the RTMP specification (sections 5.4 and 7.1) that publishing uses. */
export const MESSAGE = {
  setChunkSize: 1,
  abort: 2,
  acknowledgement: 3,
  windowSize: 5,
  peerBandwidth: 6,
  audio: 8,
  video: 9,
  command: 20,
};

export interface RtmpMessage {
  type: number;
  streamId: number;
  /** Milliseconds on the encoder's clock. */
  timestamp: number;
  payload: Buffer;
}

export const DEFAULT_CHUNK_SIZE = 128;

/** In a chunk's three timestamp bytes, this says that the value follows in four. */
export const EXTENDED_TIMESTAMP = 0xffffff;

const CONTROL_CHUNK_STREAM = 2;
const DATA_CHUNK_STREAM = 3;
const CONTINUATION = 0xc0;

export function controlMessage(type: number, ...payload: Buffer[]): RtmpMessage {
  return { type, streamId: 0, timestamp: 0, payload: Buffer.concat(payload) };
}

export function commandMessage(streamId: number, values: AmfValue[]): RtmpMessage {
  return { type: MESSAGE.command, streamId, timestamp: 0, payload: encodeAmf(values) };
}

/** A message on the wire: one chunk with a full header, then as many bare ones as it needs. */
export function encodeMessage(message: RtmpMessage, chunkSize = DEFAULT_CHUNK_SIZE): Buffer {
  const { type, streamId, timestamp, payload } = message;
  const chunkStream = type <= MESSAGE.peerBandwidth ? CONTROL_CHUNK_STREAM : DATA_CHUNK_STREAM;
  const header = Buffer.alloc(12);
  header.writeUInt8(chunkStream, 0);
  header.writeUIntBE(Math.min(timestamp, EXTENDED_TIMESTAMP), 1, 3);
  header.writeUIntBE(payload.length, 4, 3);
  header.writeUInt8(type, 7);
  header.writeUInt32LE(streamId, 8);

  const extension = timestamp >= EXTENDED_TIMESTAMP ? [bigEndian(timestamp, 4)] : [];
  const parts = [header, ...extension, payload.subarray(0, chunkSize)];
  for (let offset = chunkSize; offset < payload.length; offset += chunkSize) {
    const body = payload.subarray(offset, offset + chunkSize);
    parts.push(Buffer.of(CONTINUATION | chunkStream), ...extension, body);
  }
  return Buffer.concat(parts);
}
