import type { Participation } from '@huoyuan/contract/chat-socket';
import type { Topic } from '../kernel/events';

/** Its state, encoder, title, pins or mutes have changed. */
export function sessionChanged(sessionId: string): Topic<null> {
  return { name: `liveSession:${sessionId}` };
}

/** Its room has new messages or likes, or somebody has come or gone. */
export function roomStirred(sessionId: string): Topic<Participation | null> {
  return { name: `liveRoom:${sessionId}` };
}
