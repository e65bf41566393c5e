import { scheduleStream } from '../../../dev/live/hosting';
import { newStream, watch } from '../../actors/live';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function hostWithProduct(world: World) {
  const caller = await world.newMerchant();
  const { productId } = await caller.call('createProduct', {});
  return { caller, input: { title: '上新', pinnedProductIds: [productId] } };
}

async function hostOfStream(world: World) {
  const { host, sessionId } = await newStream(world);
  return { caller: host, input: { sessionId } };
}

async function viewerOfStream(world: World) {
  const { sessionId } = await newStream(world);
  return { caller: await world.newReseller(), input: { sessionId }, openIds: ['sessionId'] };
}

/** A message that somebody else has written. */
async function messageIn(world: World, { sessionId }: { sessionId: string }) {
  const author = await watch(await world.newReseller(), sessionId);
  const messageNumber = await author.say('你好');
  author.socket.close();
  return { sessionId, messageNumber };
}

export const cases: AccessCases = {
  getOwnLiveSession: async (world) => ({ caller: await world.newMerchant(), input: {} }),
  createLiveSession: hostWithProduct,
  async updateLiveSession(world) {
    const { caller, input } = await hostWithProduct(world);
    const { sessionId } = await scheduleStream(caller);
    return { caller, input: { ...input, sessionId } };
  },
  startLiveSession: hostOfStream,
  endLiveSession: hostOfStream,
  listLiveSessions: async (world) => ({ caller: await world.newReseller(), input: {} }),
  getLiveRoom: viewerOfStream,
  getChatToken: viewerOfStream,
  async muteViewer(world) {
    const { caller, input } = await hostOfStream(world);
    return { caller, input: { ...(await messageIn(world, input)), muted: true } };
  },
  async blockViewer(world) {
    const viewer = await viewerOfStream(world);
    return { ...viewer, input: await messageIn(world, viewer.input) };
  },
  async unblockViewer(world) {
    const { caller, input } = await viewerOfStream(world);
    await caller.call('blockViewer', await messageIn(world, input));
    const { blocked } = await caller.call('getLiveRoom', input);
    return { caller, input: { userId: blocked[0].userId } };
  },
  async reportLive(world) {
    const viewer = await viewerOfStream(world);
    return { ...viewer, input: { ...viewer.input, reason: 'spam' } };
  },
};
