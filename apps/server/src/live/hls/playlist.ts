import { SECOND } from '@huoyuan/domain/time';

export interface StoredSegment {
  /** Counts the stream's segments, across every connection of its encoder. */
  number: number;
  durationMs: number;
  /** Counts the breaks before it: reconnections, and changes of clock or codec settings. */
  run: number;
  /** Left out where it has an audio track. */
  isSilent?: true;
}

export const PLAYLIST_FILE = 'index.m3u8';
export const LISTED_SEGMENTS = 6;

export function segmentFile(number: number): string {
  return `${number}.ts`;
}

/** A player expects the tracks of the segment that it joins at, and waits for any that stops. */
function sinceTracksChanged(segments: StoredSegment[]): StoredSegment[] {
  const isSilent = segments.at(-1)?.isSilent;
  return segments.slice(segments.findLastIndex((segment) => segment.isSilent !== isSilent) + 1);
}

/** The live playlist (RFC 8216) of the newest segments. */
export function renderPlaylist(stored: StoredSegment[]): string {
  const listed = sinceTracksChanged(stored.slice(-LISTED_SEGMENTS));
  const longestMs = Math.max(SECOND, ...listed.map((segment) => segment.durationMs));
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${Math.round(longestMs / SECOND)}`,
    `#EXT-X-MEDIA-SEQUENCE:${listed[0]?.number ?? 0}`,
  ];

  // A break's tag stays for as long as the segment after it, and is counted once it has gone.
  let run = stored.at(-listed.length - 1)?.run ?? listed[0]?.run ?? 0;
  lines.push(`#EXT-X-DISCONTINUITY-SEQUENCE:${run}`);
  for (const segment of listed) {
    if (segment.run !== run) lines.push('#EXT-X-DISCONTINUITY');
    run = segment.run;
    lines.push(`#EXTINF:${(segment.durationMs / SECOND).toFixed(3)},`, segmentFile(segment.number));
  }
  return `${lines.join('\n')}\n`;
}

export function newestDurationMs(playlist: string): number {
  return parseFloat(playlist.split('#EXTINF:').at(-1) ?? '') * SECOND;
}
