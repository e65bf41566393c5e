import type { ByteReader } from './byte-reader';
import type { RtmpLimits } from './limits';
import { DEFAULT_CHUNK_SIZE, EXTENDED_TIMESTAMP, MESSAGE, type RtmpMessage } from './messages';
import { RtmpError } from './rtmp-error';

/** What a chunk stream remembers, since each header leaves out what has not changed. */
interface ChunkStream {
  type: number;
  streamId: number;
  length: number;
  timestamp: number;
  delta: number;
  hasExtendedTimestamp: boolean;
  unfinished?: { payload: Buffer; received: number };
}

/** The four header formats, from the one that says everything to the one that says nothing. */
const FORMAT = { full: 0, sameStream: 1, sameLength: 2, bare: 3 };
const HEADER_BYTES = [11, 7, 3, 0];

/** Reassembles messages from interleaved chunks (RTMP specification, section 5.3). */
export class MessageReader {
  private chunkSize = DEFAULT_CHUNK_SIZE;
  private readonly streams = new Map<number, ChunkStream>();

  constructor(
    private readonly bytes: ByteReader,
    private readonly limits: Pick<RtmpLimits, 'chunkStreams' | 'unfinishedBytes'>,
  ) {}

  async next(): Promise<RtmpMessage> {
    let message: RtmpMessage | undefined;
    while (!message) message = await this.readBody(await this.readHeader());

    if (message.type === MESSAGE.setChunkSize) this.setChunkSize(controlValue(message));
    if (message.type === MESSAGE.abort) delete this.streams.get(controlValue(message))?.unfinished;
    return message;
  }

  private setChunkSize(size: number): void {
    // Tiny chunks would cost us far more than they cost the sender.
    if (size < DEFAULT_CHUNK_SIZE) throw new RtmpError('The chunk size is too small');
    this.chunkSize = size;
  }

  private async readHeader(): Promise<ChunkStream> {
    const first = (await this.bytes.read(1)).readUInt8();
    const format = first >> 6;
    let id = first & 0x3f;
    // Ids 0 and 1 say that the real id follows, in one byte or two.
    if (id < 2) id = 64 + (await this.bytes.read(id + 1)).readUIntLE(0, id + 1);
    const stream = this.streams.get(id) ?? this.openStream(id);

    if (format !== FORMAT.bare) {
      if (stream.unfinished) throw new RtmpError('A message began inside another');
      const header = await this.bytes.read(HEADER_BYTES[format] ?? 0);
      stream.delta = header.readUIntBE(0, 3);
      stream.hasExtendedTimestamp = stream.delta === EXTENDED_TIMESTAMP;
      if (format <= FORMAT.sameStream) {
        stream.length = header.readUIntBE(3, 3);
        stream.type = header.readUInt8(6);
      }
      if (format === FORMAT.full) {
        stream.streamId = header.readUInt32LE(7);
        stream.timestamp = 0;
      }
    }
    if (stream.hasExtendedTimestamp) {
      const extended = (await this.bytes.read(4)).readUInt32BE();
      if (!stream.unfinished) stream.delta = extended;
    }
    if (!stream.unfinished) stream.timestamp = (stream.timestamp + stream.delta) % 2 ** 32;
    return stream;
  }

  private openStream(id: number): ChunkStream {
    if (this.streams.size >= this.limits.chunkStreams)
      throw new RtmpError('Too many chunk streams');
    const stream = {
      type: 0,
      streamId: 0,
      length: 0,
      timestamp: 0,
      delta: 0,
      hasExtendedTimestamp: false,
    };
    this.streams.set(id, stream);
    return stream;
  }

  private async readBody(stream: ChunkStream): Promise<RtmpMessage | undefined> {
    stream.unfinished ??= { payload: this.allocate(stream.length), received: 0 };
    const { payload, received } = stream.unfinished;
    const body = await this.bytes.read(Math.min(this.chunkSize, payload.length - received));
    stream.unfinished.received += body.copy(payload, received);
    if (stream.unfinished.received < payload.length) return undefined;

    stream.unfinished = undefined;
    return { type: stream.type, streamId: stream.streamId, timestamp: stream.timestamp, payload };
  }

  private allocate(length: number): Buffer {
    let total = length;
    for (const { unfinished } of this.streams.values()) total += unfinished?.payload.length ?? 0;
    if (total > Math.min(this.limits.unfinishedBytes, this.bytes.limit)) {
      throw new RtmpError('A message is too large');
    }
    return Buffer.allocUnsafe(length);
  }
}

function controlValue({ payload }: RtmpMessage): number {
  if (payload.length < 4) throw new RtmpError('A control message is cut short');
  return payload.readUInt32BE();
}
