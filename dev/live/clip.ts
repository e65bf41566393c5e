import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readPacket } from '@huoyuan/server/live/hls/flv-packets';
import { MESSAGE, type RtmpMessage } from '@huoyuan/server/live/rtmp/messages';

/** H.264 with a keyframe every second, and silent AAC. `make-clip.ts` draws it. */
export const CLIP_PATH = fileURLToPath(new URL('clip.flv', import.meta.url));
export const CLIP_MS = 4000;

const FILE_HEADER_BYTES = 13;
const TAG_HEADER_BYTES = 11;
const TAG_TRAILER_BYTES = 4;

/** An FLV file is a list of the very messages that RTMP carries. */
function readTags(file: Buffer): RtmpMessage[] {
  const tags: RtmpMessage[] = [];
  for (let offset = FILE_HEADER_BYTES; offset < file.length;) {
    const end = offset + TAG_HEADER_BYTES + file.readUIntBE(offset + 1, 3);
    tags.push({
      type: file.readUInt8(offset),
      streamId: 1,
      timestamp: file.readUIntBE(offset + 4, 3),
      payload: file.subarray(offset + TAG_HEADER_BYTES, end),
    });
    offset = end + TAG_TRAILER_BYTES;
  }
  return tags.filter(({ type }) => type === MESSAGE.audio || type === MESSAGE.video);
}

/** The clip's decoder settings, then its frames over and over on a clock that keeps rising. */
export function* loopClip(): Generator<RtmpMessage, never> {
  const tags = readTags(readFileSync(CLIP_PATH));
  yield* tags.filter((tag) => readPacket(tag)?.kind === 'config');

  const frames = tags.filter((tag) => readPacket(tag)?.kind === 'frame' && tag.timestamp < CLIP_MS);
  for (let start = 0; ; start += CLIP_MS) {
    for (const frame of frames) yield { ...frame, timestamp: start + frame.timestamp };
  }
}
