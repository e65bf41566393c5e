import { SECOND } from '@huoyuan/domain/time';
import type { Frame, Packet, Track } from './flv-packets';
import { UnusableStream } from './unusable-stream';

/** Just under a second, so that keyframes a second apart each begin a segment despite jitter. */
const MIN_SEGMENT_MS = 900;

// A segment waits in memory for the next keyframe. OBS's default interval is 250 frames.
const MAX_SEGMENT_MS = 30 * SECOND;
const MAX_SEGMENT_BYTES = 32 * 1024 * 1024;
const MAX_SEGMENT_FRAMES = 6000;

/** A longer step between two frames is a jump of the encoder's clock. */
const MAX_FRAME_GAP_MS = 3 * SECOND;

export interface TrackData {
  config: Buffer;
  frames: Frame[];
}

/** A run of frames that starts with a keyframe, so that it plays by itself. */
export interface Segment {
  video: TrackData;
  audio?: TrackData;
  durationMs: number;
  /** Whether its clock and codec settings carry on from the segment before. */
  continues: boolean;
}

interface OpenSegment {
  videoConfig: Buffer;
  frames: Record<Track, Frame[]>;
  startAt: number;
  lastVideoAt: number;
  bytes: number;
  continues: boolean;
}

/** Cuts one encoder's packets into segments, at keyframes. */
export class Segmenter {
  private readonly configs: Partial<Record<Track, Buffer>> = {};
  private open?: OpenSegment;
  private hadAudio = false;

  /** Returns the segment that this packet completes, if it completes one. */
  add(packet: Packet): Segment | undefined {
    if (packet.kind === 'config') return this.configure(packet.track, packet.data);
    if (packet.track === 'video') return this.addVideo(packet);

    const previous = this.open?.frames.audio.at(-1);
    if (!previous || packet.decodeAt > previous.decodeAt) this.append(packet);
    return undefined;
  }

  private configure(track: Track, config: Buffer): Segment | undefined {
    const hasChanged = this.configs[track]?.equals(config) === false;
    const finished = hasChanged ? this.finish() : undefined;
    this.configs[track] = config;
    return finished;
  }

  private addVideo(frame: Frame): Segment | undefined {
    const at = frame.decodeAt;
    const gap = at - (this.open?.lastVideoAt ?? at);
    const hasJumped = gap < 0 || gap > MAX_FRAME_GAP_MS;
    const isDue = frame.isKeyframe && at - (this.open?.startAt ?? at) >= MIN_SEGMENT_MS;

    let finished: Segment | undefined;
    if (hasJumped) finished = this.finish();
    else if (isDue) finished = this.finish(at);

    if (!this.open && frame.isKeyframe && this.configs.video) {
      this.open = {
        videoConfig: this.configs.video,
        frames: { video: [], audio: [] },
        startAt: at,
        lastVideoAt: at,
        bytes: 0,
        continues: isDue && !hasJumped,
      };
    }
    this.append(frame);
    return finished;
  }

  /** Frames before the first keyframe cannot be decoded, and are dropped. */
  private append(frame: Frame): void {
    const { open } = this;
    if (!open) return;
    open.frames[frame.track].push(frame);
    open.bytes += frame.data.length;
    if (frame.track === 'video') open.lastVideoAt = frame.decodeAt;
    if (
      open.lastVideoAt - open.startAt > MAX_SEGMENT_MS ||
      open.bytes > MAX_SEGMENT_BYTES ||
      open.frames[frame.track].length > MAX_SEGMENT_FRAMES
    ) {
      throw new UnusableStream({ kind: 'keyframesTooRare' });
    }
  }

  private finish(endAt?: number): Segment | undefined {
    if (!this.open) return undefined;
    const { videoConfig, frames, startAt, lastVideoAt, continues } = this.open;
    this.open = undefined;
    const durationMs = (endAt ?? lastVideoAt) - startAt;
    if (durationMs === 0) return undefined;

    const audioConfig = frames.audio.length > 0 ? this.configs.audio : undefined;
    const hasSameTracks = this.hadAudio === Boolean(audioConfig);
    this.hadAudio = Boolean(audioConfig);
    return {
      video: { config: videoConfig, frames: frames.video },
      audio: audioConfig && { config: audioConfig, frames: frames.audio },
      durationMs,
      continues: continues && hasSameTracks,
    };
  }
}
