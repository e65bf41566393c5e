import type { Feature } from '../kernel/feature';
import { getChatToken } from './chat/chat-token';
import { clearOldChat } from './chat/clear-old-chat';
import { blockViewer, muteViewer, unblockViewer } from './chat/moderation';
import { serveChat } from './chat/serve-chat';
import { clearEndedStreams } from './clear-ended-streams';
import { createLiveSession } from './create-live-session';
import { endLiveSession, endSilentStreams } from './end-live-session';
import { getLiveRoom } from './get-live-room';
import { getOwnLiveSession } from './get-own-live-session';
import { listLiveSessions } from './list-live-sessions';
import { servePlayback } from './playback';
import { reportLive } from './report-live';
import { startLiveSession } from './start-live-session';
import { updateLiveSession } from './update-live-session';

export const live = {
  handlers: {
    getOwnLiveSession,
    createLiveSession,
    updateLiveSession,
    startLiveSession,
    endLiveSession,
    listLiveSessions,
    getLiveRoom,
    getChatToken,
    muteViewer,
    blockViewer,
    unblockViewer,
    reportLive,
  },
  jobs: { endSilentStreams, clearEndedStreams, clearOldChat },
  async routes(app, services) {
    serveChat(app, services);
    await servePlayback(app, services);
  },
} satisfies Feature;
