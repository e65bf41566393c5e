import type { Handler } from '../kernel/handler';
import { transact } from '../kernel/work';
import { endSessions } from './sessions';

export const signOut: Handler<'signOut'> = async (context) => {
  const { userId, sessionId } = context.caller;
  await transact(context, (work) => endSessions(work, userId, { only: sessionId }));
  return {};
};
