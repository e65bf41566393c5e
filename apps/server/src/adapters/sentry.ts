import { defaultStackParser, makeNodeTransport, NodeClient } from '@sentry/node';
import { summariseError } from '../kernel/report';
import type { Monitoring } from '../ports/ports';

const FLUSH_MS = 2000;

/**
 * A client without integrations sees nothing by itself: no request, query or console line. It is
 * never given the error either, only an event built from what the log may say too.
 */
export function createSentry(project: {
  dsn: string;
  environment: string;
  release?: string;
}): Monitoring & { flush(): PromiseLike<boolean> } {
  const client = new NodeClient({
    ...project,
    integrations: [],
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    includeServerName: false,
    sendClientReports: false,
  });

  return {
    report(error, { source, userId }) {
      const { name = 'Error', code, constraint, frames } = summariseError(error);
      const value = [source, code, constraint].filter(Boolean).join(' ');
      const stacktrace = { frames: defaultStackParser(frames.join('\n')) };
      client.captureEvent({
        level: 'error',
        tags: { source },
        user: userId ? { id: userId } : undefined,
        exception: { values: [{ type: name, value, stacktrace }] },
      });
    },
    flush: () => client.flush(FLUSH_MS),
  };
}
