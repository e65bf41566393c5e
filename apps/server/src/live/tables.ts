import type { EncoderFault, OwnLiveSession, ReportReason } from '@huoyuan/contract/endpoints/live';
import type { Generated, JSONColumnType } from 'kysely';
import type { StoredSegment } from './hls/playlist';

export interface LiveTables {
  liveSessions: {
    /** Also the id of its chat room, and the folder of its video. */
    id: string;
    merchantId: string;
    title: string;
    pinnedProductIds: string[];
    mutedIds: Generated<string[]>;
    state: OwnLiveSession['state'];
    streamKey: string | null;
    likes: Generated<number>;
    lastMessageNumber: Generated<number>;
    startedAt: Date | null;
    /** A stream on air ends by itself unless video arrives by then. */
    videoDueAt: Date | null;
    endedAt: Date | null;
    endedBy: OwnLiveSession['endedBy'];
    /** Set at the end, and null again once its chat is cleared. */
    chatKeptUntil: Date | null;
    /** Held by the one connection, in whichever process, that may write the video. */
    leaseId: string | null;
    leaseEndsAt: Date | null;
    /** Null until the connected encoder has sent a whole segment. */
    keyframeMs: number | null;
    encoderFault: EncoderFault | null;
    /** What its folder holds. Null while it has no folder. */
    segments: JSONColumnType<StoredSegment[] | null, string | null, string | null>;
  };
  /** How many watch a stream through one process. A process that dies lets its row expire. */
  liveAudiences: {
    sessionId: string;
    roomId: string;
    viewers: number;
    expiresAt: Date;
  };
  chatMessages: {
    sessionId: string;
    number: number;
    authorId: string;
    /** Chosen by the author's phone. */
    id: string;
    text: string;
    sentAt: Date;
  };
  chatBlocks: {
    userId: string;
    blockedId: string;
  };
  liveReports: {
    id: string;
    reporterId: string;
    sessionId: string;
    /** Null where the stream itself is reported. */
    messageNumber: number | null;
    reason: ReportReason;
    createdAt: Date;
  };
}
