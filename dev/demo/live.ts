import { setTimeout as sleep } from 'node:timers/promises';
import { idsOf } from '@huoyuan/domain/collections';
import { SECOND } from '@huoyuan/domain/time';
import { enterRoom } from '../live/chat-client';
import { goLive, type Stream } from '../live/hosting';
import { StandInEncoder } from '../live/stand-in-encoder';
import type { DevServer } from '../server/dev-server';
import { signInDemoUser } from './demo-users';

const RECONNECT_MS = SECOND;

const OPENING_CHAT = [
  { phone: '13800000021', displayName: '阿芳严选', text: '红色这件有 L 码吗？' },
  { phone: '13800000022', displayName: '朵朵妈', text: '上次拿了二十件，客户都说好' },
];

/**
 * Keeps the demo merchant on air through a stand-in encoder, until somebody ends her stream. A
 * stream that she then sets up herself is left to a real encoder. Returns the function that stops.
 */
export function startDemoStream(server: DevServer): () => Promise<void> {
  let encoder: StandInEncoder | undefined;
  let isStopped = false;

  async function keepOnAir(): Promise<void> {
    let stream = await openStream(server);
    while (!isStopped) {
      const host = await signInDemoUser(server, 'merchant');
      const { session } = await host.call('getOwnLiveSession', {});
      if (session?.id !== stream.sessionId) return;
      // Putting the clock forward looks like minutes without video.
      if (session.endedBy === 'silence') stream = await openStream(server);
      else if (session.endedBy) return;

      encoder = await StandInEncoder.connect(stream);
      if (!isStopped) await encoder.stream();
      if (!isStopped) await sleep(RECONNECT_MS);
    }
  }

  const running = keepOnAir().catch((error) => console.error('The demo stream stopped:', error));
  return async () => {
    isStopped = true;
    await encoder?.drop();
    await running;
  };
}

async function openStream(server: DevServer): Promise<Stream> {
  const host = await signInDemoUser(server, 'merchant');
  const { session: earlier } = await host.call('getOwnLiveSession', {});
  if (earlier) await host.call('endLiveSession', { sessionId: earlier.id });

  const { items } = await host.call('listMerchantProducts', { status: 'published' });
  const stream = await goLive(host, { pinnedProductIds: idsOf(items.slice(0, 5)) });
  for (const { phone, displayName, text } of OPENING_CHAT) {
    const viewer = await server.signIn(phone, { role: 'reseller', displayName });
    const chat = await enterRoom(viewer, stream.sessionId);
    chat.post(text);
    chat.like();
  }
  return stream;
}
