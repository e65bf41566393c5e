import { SECOND } from '@huoyuan/domain/time';

const KIB = 1024;
const MIB = 1024 * KIB;

/** What a connection may cost. The port faces the internet, so every size and wait has a bound. */
export const RTMP_LIMITS = {
  /** Connections that have yet to show a valid stream key. */
  strangers: 500,
  strangersPerAddress: 20,
  /** From connecting to asking to publish. Real encoders need a second and under 4 KiB. */
  admissionMs: 10 * SECOND,
  admissionBytes: 32 * KIB,
  idleMs: 10 * SECOND,
  chunkStreams: 16,
  /** All the messages that have begun to arrive, so also the largest frame. */
  unfinishedBytes: 4 * MIB,
  /** About 50 Mbit/s, where a 1080p stream takes 6. */
  rateBytes: 64 * MIB,
  rateMessages: 20_000,
  ratePeriodMs: 10 * SECOND,
};

export type RtmpLimits = typeof RTMP_LIMITS;
