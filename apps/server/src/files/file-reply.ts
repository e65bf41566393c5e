import { Readable } from 'node:stream';
import type { EncodedFile } from '@huoyuan/contract/fields';
import type { z } from 'zod';
import type { Chunks, SpooledFile } from './spool-file';

/** Where a reply has a `file` in base64, its handler gives a spooled one. */
export type WithSpooledFile<Reply> = Reply extends { file: EncodedFile }
  ? Omit<Reply, 'file'> & FileReply
  : Reply;

interface FileReply {
  file: SpooledFile;
}

/** No user's text can look like this, since JSON escapes the quotes in it. */
const BEFORE_CONTENT = '"base64":"';

export function hasFile(reply: unknown): reply is FileReply {
  return (reply as Partial<FileReply>).file?.content instanceof Readable;
}

/** The reply's JSON as a stream. As a string, it would be copied whole five times on its way out. */
export function streamReply(schema: z.ZodType, reply: FileReply): Readable {
  const { content, ...file } = reply.file;

  async function* writeJson(): Chunks {
    const json = JSON.stringify(schema.parse({ ...reply, file: { ...file, base64: '' } }));
    const cut = json.indexOf(BEFORE_CONTENT) + BEFORE_CONTENT.length;
    yield json.slice(0, cut);
    yield* content.setEncoding('base64');
    yield json.slice(cut);
  }
  return Readable.from(writeJson(), { objectMode: false }).on('close', () => content.destroy());
}
