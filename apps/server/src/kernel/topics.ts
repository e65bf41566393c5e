import type { PushEvent } from '@huoyuan/contract/socket';
import type { Topic } from './events';

/** Reaches every connected phone. */
export const everyone: Topic<PushEvent> = { name: 'everyone' };

/** Reaches one user's connected phones. */
export function phonesOf(userId: string): Topic<PushEvent> {
  return { name: `phones:${userId}` };
}

/** Some of a user's sessions have ended, so her open sockets must check theirs again. */
export function sessionsEnded(userId: string): Topic<null> {
  return { name: `sessionsEnded:${userId}` };
}

/** Names a job that has work now. If this is lost, the job's schedule still finds the work. */
export const jobWanted: Topic<string> = { name: 'jobWanted' };
