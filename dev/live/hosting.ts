import type { Input } from '@huoyuan/contract/calls';
import type { Actor } from '../server/actor';

export interface Stream {
  sessionId: string;
  serverUrl: string;
  streamKey: string;
}

type Setup = Partial<Input<'createLiveSession'>>;

export async function scheduleStream(host: Actor, setup: Setup = {}): Promise<Stream> {
  await host.call('createLiveSession', {
    title: '春装上新 工厂直供',
    pinnedProductIds: [],
    ...setup,
  });
  const { session } = await host.call('getOwnLiveSession', {});
  if (!session?.encoder) throw new Error('The new stream has no credentials');
  const { serverUrl, streamKey } = session.encoder;
  return { sessionId: session.id, serverUrl, streamKey };
}

/** Schedules a stream and starts it. It has no encoder yet. */
export async function goLive(host: Actor, setup?: Setup): Promise<Stream> {
  const stream = await scheduleStream(host, setup);
  await host.call('startLiveSession', { sessionId: stream.sessionId });
  return stream;
}
