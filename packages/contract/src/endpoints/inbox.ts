import { NOTICE_MOODS, NOTICE_SUBJECTS } from '@huoyuan/domain/notices';
import { z } from 'zod';
import { command, query } from '../endpoint';
import { id, language, nothing, pageOf, timestamp } from '../fields';
import { notFound } from '../problems';

/** A badge shows no more than "99+", so counting stops here. */
export const MAX_UNREAD_COUNTED = 100;

/** An order, checkout, return or group, with a few words by which its owner knows it. */
const subjectSchema = z.object({ id, label: z.string() });

const noticeSchema = z.object({
  id,
  kind: z.string(),
  title: z.record(language, z.string()),
  mood: z.enum(NOTICE_MOODS),
  subject: z.enum(NOTICE_SUBJECTS),
  /** Things that happened together share a notice. `listNoticeSubjects` gives all of them. */
  count: z.int(),
  first: subjectSchema,
  time: timestamp,
  isRead: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;

export const inboxEndpoints = {
  listNotices: query({
    summary: 'Lists the inbox, newest first',
    access: 'member',
    input: z.object({ cursor: id.optional() }),
    output: pageOf(noticeSchema),
  }),

  listNoticeSubjects: query({
    summary: 'Lists everything that one notice is about',
    access: 'member',
    input: z.object({ noticeId: id, cursor: id.optional() }),
    output: pageOf(subjectSchema).extend(noticeSchema.pick({ title: true, subject: true }).shape),
    refusals: { notFound },
  }),

  countUnreadNotices: query({
    summary: `Counts unread notices, up to ${MAX_UNREAD_COUNTED}`,
    access: 'member',
    input: nothing,
    output: z.object({ unread: z.int() }),
  }),

  markNoticeRead: command({
    summary: 'Marks a notice as read, and with `andOlder` all before it too',
    access: 'member',
    input: z.object({ noticeId: id, andOlder: z.boolean().default(false) }),
    output: nothing,
    refusals: { notFound },
  }),
};
