import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CLOSE_SIGNED_OUT } from '@huoyuan/contract/socket';
import { DAY, MINUTE, SECOND } from '@huoyuan/domain/time';
import { CLOSE_BAD_MESSAGE } from '@huoyuan/server/http/sockets';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dialChat } from '../../../dev/live/chat-client';
import { createVisitor } from '../../../dev/server/actor';
import { listProduct } from '../../actors/listing';
import { newStream, ownSession, watch } from '../../actors/live';
import { worldForFile } from '../../support/world-for-file';
import { secondProcessOf, until } from './support';

const world = worldForFile();

async function roomWithViewer() {
  const { host, sessionId } = await newStream(world);
  const reseller = await world.newReseller();
  return { host, sessionId, reseller, viewer: await watch(reseller, sessionId) };
}

async function closeCodeAfter(socket, ...requests) {
  for (const request of requests) socket.send(JSON.stringify(request));
  return (await once(socket, 'close'))[0];
}

test('viewers on two processes share one order of messages, and one count', async () => {
  const other = await secondProcessOf(world);
  const { host, sessionId, reseller, viewer: mei } = await roomWithViewer();
  await Promise.all([watch(host, sessionId), watch(reseller, sessionId)]);
  const fang = await watch(other.as(await world.newReseller('芳芳')), sessionId);
  await until(() => mei.events).toContainEqual({ type: 'participantJoined', name: '芳芳' });

  for (const round of [1, 2, 3, 4, 5]) {
    mei.post(`mei ${round}`);
    fang.post(`fang ${round}`);
    mei.like();
    fang.like();
  }
  await until(mei.texts).toHaveLength(10);
  await until(fang.texts).toEqual(mei.texts());
  expect(mei.texts().filter((text) => text.startsWith('mei'))).toEqual(
    [1, 2, 3, 4, 5].map((round) => `mei ${round}`),
  );
  await until(mei.status).toMatchObject({ viewers: 2, likes: 10 });
  expect(await ownSession(host)).toMatchObject({ viewers: 2, likes: 10 });

  fang.socket.close();
  await until(() => mei.events).toContainEqual({ type: 'participantLeft', name: '芳芳' });
  expect(mei.status().viewers).toBe(1);
});

test('a save that hangs keeps nobody out and holds up no message', async () => {
  const { sessionId, viewer } = await roomWithViewer();
  const friend = await world.newReseller();

  await world.services.db.transaction().execute(async (db) => {
    await sql`lock table live_audiences in exclusive mode`.execute(db);
    viewer.like();
    await (await watch(friend, sessionId)).say('在吗');
    await until(viewer.texts).toEqual(['在吗']);
  });
  await until(viewer.status).toMatchObject({ viewers: 2, likes: 1 });
});

test('a newcomer gets recent history, and one who returns gets all that she missed', async () => {
  const { sessionId, reseller, viewer } = await roomWithViewer();
  const lastSeen = await viewer.say('before');
  const missed = Array.from({ length: 40 }, (_, index) => `missed ${index}`);
  for (let from = 0; from < missed.length; from += 8) {
    world.clock.advance(10 * SECOND);
    await Promise.all(missed.slice(from, from + 8).map((text) => viewer.say(text)));
  }
  viewer.socket.close();

  expect((await watch(reseller, sessionId)).texts()).toEqual(missed.slice(-30));
  expect((await watch(reseller, sessionId, lastSeen)).texts()).toEqual(missed);
});

test('a post that is sent again, also on two sockets at once, is stored once', async () => {
  const { sessionId, reseller, viewer } = await roomWithViewer();
  const again = await watch(reseller, sessionId);
  const id = randomUUID();
  await Promise.all([viewer.say('once', id), again.say('once', id)]);
  await until(again.texts).toEqual(['once']);

  expect(await again.say('once', id)).toBe('alreadyPosted');
  await again.say(' next\n\nline ');
  expect(again.texts()).toEqual(['once', 'next line']);
});

test('posts and likes are rate-limited', async () => {
  const { viewer } = await roomWithViewer();
  for (let like = 0; like < 30; like++) viewer.like();
  const answers = await Promise.all(Array.from({ length: 9 }, () => viewer.say('快')));
  expect(answers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 'rateLimited']);

  world.clock.advance(10 * SECOND);
  expect(await viewer.say('慢')).toBe(9);
  await until(viewer.status).toMatchObject({ likes: 10 });
});

test('the host mutes and unmutes, and a mute outlasts the connection', async () => {
  const { host, sessionId, reseller, viewer } = await roomWithViewer();
  const message = { sessionId, messageNumber: await viewer.say('广告') };

  await host.call('muteViewer', { ...message, muted: true });
  await until(viewer.details).toMatchObject({ mutedIds: [reseller.account.id] });
  expect(await (await watch(reseller, sessionId)).say('还是广告')).toBe('muted');

  await host.call('muteViewer', { ...message, muted: false });
  expect(await viewer.say('抱歉')).toBe(2);
});

test('a block holds in other rooms and other processes', async () => {
  const { sessionId, reseller: author, viewer } = await roomWithViewer();
  const message = { sessionId, messageNumber: await viewer.say('广告') };
  const reader = await world.newReseller('芳芳');
  await reader.call('blockViewer', message);
  expect(await author.outcome('blockViewer', message)).toBe('notFound');

  const elsewhere = { sessionId: (await newStream(world)).sessionId };
  const { blocked } = await (
    await secondProcessOf(world)
  )
    .as(reader)
    .call('getLiveRoom', elsewhere);
  expect(blocked).toEqual([{ userId: author.account.id, name: '小美优选' }]);
  expect((await author.call('getLiveRoom', elsewhere)).blocked).toEqual([]);
});

test('pins change on air, and show only what is on sale', async () => {
  const { host, sessionId, viewer } = await roomWithViewer();
  const [dress, coat, gone] = [
    await listProduct(host),
    await listProduct(host),
    await listProduct(host),
  ];
  await host.call('unpublishProduct', { productId: gone.id });

  const pinnedProductIds = [coat.id, gone.id, dress.id, coat.id];
  await host.call('updateLiveSession', { sessionId, title: '返场', pinnedProductIds });
  await until(viewer.details).toMatchObject({
    title: '返场',
    pinnedProducts: [{ id: coat.id }, { id: dress.id }],
  });
});

test('after the end, chat can be read and not written', async () => {
  const { host, sessionId, reseller, viewer } = await roomWithViewer();
  await viewer.say('再见');
  await host.call('endLiveSession', { sessionId });

  expect(await viewer.say('还在吗')).toBe('ended');
  await until(viewer.status).toMatchObject({ hasEnded: true });
  expect((await watch(reseller, sessionId)).texts()).toEqual(['再见']);
});

test('only a fresh chat token opens the socket, and it opens nothing else', async () => {
  const { sessionId, reseller } = await roomWithViewer();
  const { token } = await reseller.call('getChatToken', { sessionId });
  expect(await createVisitor(world.url, token).outcome('getAccount', {})).toBe('signedOut');

  world.clock.advance(2 * MINUTE);
  for (const refused of [token, reseller.token, 'forged']) {
    const hello = { type: 'hello', token: refused };
    expect(await closeCodeAfter(await dialChat(world.url), hello)).toBe(CLOSE_SIGNED_OUT);
  }
  expect(await closeCodeAfter(await dialChat(world.url), { type: 'like' })).toBe(CLOSE_BAD_MESSAGE);
});

test('signing out closes the socket', async () => {
  const { reseller, viewer } = await roomWithViewer();
  const closed = closeCodeAfter(viewer.socket);
  await reseller.call('signOut', {});
  expect(await closed).toBe(CLOSE_SIGNED_OUT);
});

test.each([
  ['an overlong post', [{ type: 'post', id: randomUUID(), text: '长'.repeat(101) }]],
  ['a blank post', [{ type: 'post', id: randomUUID(), text: ' ' }]],
  ['a flood', Array(200).fill({ type: 'like' })],
])('%s closes the socket', async (_, requests) => {
  const { viewer } = await roomWithViewer();
  expect(await closeCodeAfter(viewer.socket, ...requests)).toBe(CLOSE_BAD_MESSAGE);
});

test('chat goes 60 days after the end, except for what was reported', async () => {
  const { host, sessionId, viewer } = await roomWithViewer();
  await viewer.say('好看');
  const messageNumber = await viewer.say('加我微信');
  const reporter = await world.newReseller();
  await reporter.call('reportLive', { sessionId, messageNumber, reason: 'spam' });
  await reporter.call('reportLive', { sessionId, reason: 'fraud' });
  await host.call('endLiveSession', { sessionId });

  async function keptAfter(days: number) {
    world.clock.advance(days * DAY);
    await world.runJobs('clearOldChat');
    const messages = world.services.db.selectFrom('chatMessages').select('text');
    return messages.where('sessionId', '=', sessionId).execute();
  }
  expect(await keptAfter(59)).toHaveLength(2);
  expect(await keptAfter(1)).toEqual([{ text: '加我微信' }]);
});
