import type { NoticeKind } from '@huoyuan/domain/notices';

export interface InboxTables {
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    /** What it is about; the first of them where `count` is above 1. */
    subjectId: string;
    count: number;
    createdAt: Date;
    readAt: Date | null;
  };
}
