import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/** A finished file that waits on disk. It is gone once `content` has been read or destroyed. */
export interface SpooledFile {
  name: string;
  mediaType: string;
  content: Readable;
}

export type Chunks = AsyncIterable<Uint8Array | string>;

/**
 * Writes a file to its end before any of it is sent, so that a failure still gets a clear reply and
 * a slow phone keeps no transaction open. It has no name on disk, so not even a crash leaves it behind.
 */
export async function spoolFile(
  name: string,
  mediaType: string,
  chunks: Chunks,
): Promise<SpooledFile> {
  const path = join(tmpdir(), `huoyuan-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(spool, chunks);
    return { name, mediaType, content: spool.createReadStream({ start: 0 }) };
  } catch (error) {
    await spool.close();
    throw error;
  }
}

/** What a library has written to a stream since this was last called. */
export function writtenSoFar(stream: NodeJS.ReadableStream): Uint8Array | string {
  return stream.read() ?? '';
}
