import { RtmpError } from './rtmp-error';

/** Reads exact lengths from a stream. It pulls only when asked, so a fast sender is held back. */
export class ByteReader {
  /** How many bytes have been handed out. */
  position = 0;
  /** Reading past this position is refused. */
  limit = Infinity;
  private unread: Buffer = Buffer.alloc(0);
  private readonly source: AsyncIterator<Buffer>;

  constructor(stream: AsyncIterable<Buffer>) {
    this.source = stream[Symbol.asyncIterator]();
  }

  async read(length: number): Promise<Buffer> {
    this.position += length;
    if (this.position > this.limit) throw new RtmpError('Too much data before publishing');
    if (this.unread.length < length) await this.fill(length);
    const bytes = this.unread.subarray(0, length);
    this.unread = this.unread.subarray(length);
    return bytes;
  }

  private async fill(length: number): Promise<void> {
    const parts = [this.unread];
    let available = this.unread.length;
    while (available < length) {
      // A reset connection and a closed one are the same to the reader.
      const next = await this.source.next().catch(() => undefined);
      if (!next || next.done) throw new RtmpError('The connection closed');
      parts.push(next.value);
      available += next.value.length;
    }
    this.unread = Buffer.concat(parts);
  }
}
