import { id } from '@huoyuan/contract/fields';
import { formatBeijing } from '@huoyuan/domain/time';
import { z } from 'zod';
import { defineCommand, line, MAX_LINES, OperatorError, print } from '../operator/command';
import { cutStream } from './end-live-session';
import { viewerCount } from './sessions';

export const listStreams = defineCommand({
  usage: '',
  summary: 'List the streams on air',
  args: z.tuple([]),
  async run({ db, now }) {
    const streams = await db
      .selectFrom('liveSessions')
      .innerJoin('merchants', 'merchants.id', 'liveSessions.merchantId')
      .select(['liveSessions.id', 'shopName', 'title', viewerCount(now).as('viewers')])
      .where('state', '=', 'live')
      .orderBy('liveSessions.id', 'desc')
      .limit(MAX_LINES + 1)
      .execute();
    return print(
      streams.map((stream) =>
        line(stream.id, stream.shopName, stream.title, `${stream.viewers} watching`),
      ),
    );
  },
});

export const listReports = defineCommand({
  usage: '[STREAM]',
  summary: 'List what viewers have reported of streams and their chat',
  args: z.tuple([id.optional()]),
  async run({ db }, [sessionId]) {
    const reports = await db
      .selectFrom('liveReports as report')
      .innerJoin('liveSessions', 'liveSessions.id', 'report.sessionId')
      .innerJoin('merchants', 'merchants.id', 'liveSessions.merchantId')
      .leftJoin('chatMessages as message', (join) =>
        join
          .onRef('message.sessionId', '=', 'report.sessionId')
          .onRef('message.number', '=', 'report.messageNumber'),
      )
      .select(['report.createdAt', 'report.reason', 'report.sessionId', 'state', 'shopName'])
      .select(['title', 'message.authorId', 'message.text'])
      .where((row) => row.and({ 'report.sessionId': sessionId }))
      .orderBy('report.id', 'desc')
      .limit(MAX_LINES + 1)
      .execute();
    return print(
      reports.map((report) =>
        line(
          formatBeijing(report.createdAt, 'YYYY-MM-DD HH:mm'),
          report.reason,
          report.sessionId,
          report.state,
          report.shopName,
          report.authorId ? `user ${report.authorId}: ${report.text}` : `stream: ${report.title}`,
        ),
      ),
    );
  },
});

export const cutStreamCommand = defineCommand({
  usage: 'STREAM',
  summary: 'End a stream at once',
  args: z.tuple([id]),
  async run(work, [sessionId]) {
    const wasOpen = await cutStream(work, { id: sessionId });
    if (!wasOpen) throw new OperatorError(`There is no open stream ${sessionId}`);
    return line(sessionId, 'cut');
  },
});
