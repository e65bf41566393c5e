import { randomBytes } from 'node:crypto';
import type { Writable } from 'node:stream';
import type { ByteReader } from './byte-reader';
import { RtmpError } from './rtmp-error';

const VERSION = 3;
export const CHALLENGE_BYTES = 1536;

/** The version, then a challenge whose leading zeros ask for the plain, unsigned handshake. */
export function greeting(): Buffer {
  return Buffer.concat([Buffer.of(VERSION), randomBytes(CHALLENGE_BYTES).fill(0, 0, 8)]);
}

/** Each side sends a challenge and echoes the other's (RTMP specification, section 5.2). */
export async function answerHandshake(input: ByteReader, output: Writable): Promise<void> {
  if ((await input.read(1)).readUInt8() !== VERSION) throw new RtmpError('Not plain RTMP');
  const challenge = await input.read(CHALLENGE_BYTES);
  output.write(Buffer.concat([greeting(), challenge]));
  await input.read(CHALLENGE_BYTES);
}
