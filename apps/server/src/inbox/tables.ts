import type { NoticeKind } from '@huoyuan/domain/notices';
import type { GeneratedAlways } from 'kysely';

export interface InboxTables {
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    /** What it is about: one or more of its kind's subject. */
    subjectIds: string[];
    count: GeneratedAlways<number>;
    createdAt: Date;
    readAt: Date | null;
  };
}
