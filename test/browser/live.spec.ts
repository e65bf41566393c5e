import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { goLive } from '../../dev/live/hosting';
import { loopClip } from '../../dev/live/clip';
import { StandInEncoder } from '../../dev/live/stand-in-encoder';
import { listProduct } from '../actors/listing';
import { newStream, ownSession, watch } from '../actors/live';
import { fixedMarkup, select } from '../actors/selection';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

const DRESS = '法式碎花连衣裙 收腰显瘦';
const COAT = '双面羊毛大衣';

test.beforeEach(({ consoleErrors }) => {
  // react-native-video's web build never catches what `play()` rejects with when a player closes.
  consoleErrors.allow(/play\(\) request was interrupted|no supported source/);
  // The player may ask once more before the room hears of the end.
  consoleErrors.allow(/status of 404 .*\/live\//);
});

/** Waits until new pictures have really been decoded, for more than a segment's length. */
async function expectVideoToAdvance(page: Page) {
  const progress = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => ({
      seconds: video.currentTime,
      frames: video.getVideoPlaybackQuality().totalVideoFrames,
    }));
  const from = await progress();
  await expect(async () => {
    const now = await progress();
    expect(now.seconds).toBeGreaterThan(from.seconds + 1.1);
    expect(now.frames).toBeGreaterThan(from.frames + 10);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

async function say(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await tap(page, 'Send');
}

test('acceptance 12: when the merchant ends the stream, the room says so and chat closes', async ({
  world,
  open,
}) => {
  const merchant = await world.newMerchant('四季青 · 小满女装');
  await listProduct(merchant, { title: DRESS });
  const coat = await listProduct(merchant, { title: COAT, price: 9900 });
  const reseller = await world.newReseller();
  await select(reseller, [coat], { markup: fixedMarkup(3000) });

  const host = await open(merchant);
  await openTab(host, 'Go Live');
  await tap(host, 'Get stream key');
  await expect(host.getByText('Fill this in')).toBeVisible();
  await field(host, 'Title').fill('春装上新 工厂直供');
  await tap(host, 'Pin products');
  await host.getByRole('checkbox', { name: DRESS }).click();
  await host.getByRole('checkbox', { name: COAT }).click();
  await shot(host, 'live-pin-picker');
  await tap(host, 'Done (2 of 20)');
  await shot(host, 'live-new');
  await tap(host, 'Get stream key');

  async function copy(label: string) {
    await tap(host, `Copy ${label}`);
    return host.evaluate(() => navigator.clipboard.readText());
  }
  await expect(host.getByText('Not connected')).toBeVisible();
  const credentials = { serverUrl: await copy('Server'), streamKey: await copy('Stream key') };
  let encoder = await StandInEncoder.connect(credentials);
  void encoder.stream();
  await expect(host.getByText('Receiving video')).toBeVisible();
  await expectAccessible(host);
  await tap(host, 'Start');

  const viewer = await open(reseller);
  await openTab(viewer, 'Live');
  await expect(viewer.getByText('四季青 · 小满女装')).toBeVisible();
  await shot(viewer, 'live-list');
  await tap(viewer, /春装上新/);
  await expectVideoToAdvance(viewer);
  await say(viewer, '红色有 L 码吗？');
  await tap(viewer, 'Like');
  for (const news of ['1 watching', '1 like', '红色有 L 码吗？']) {
    await expect(host.getByText(news).filter({ visible: true })).toBeVisible();
  }
  await expectAccessible(viewer);
  await shot(host, 'live-on-air');
  await shot(viewer, 'live-room');

  await test.step('a product pinned on air shows her own margin, and opens Product', async () => {
    await tap(host, /^Pinned products/);
    await tap(host, `Show first: ${COAT}`);
    await tap(host, 'Close');
    await tap(viewer, new RegExp(`${COAT}.*Earn ¥30`));
    await expect(viewer.getByRole('heading', { name: COAT })).toBeVisible();
    await tap(viewer, 'Back');
  });

  await test.step('a dropped encoder resumes', async () => {
    await encoder.drop();
    await expect(viewer.getByText('The host will be right back')).toBeVisible();
    encoder = await StandInEncoder.connect(credentials);
    void encoder.stream();
    await expectVideoToAdvance(viewer);
  });

  await tap(host, 'End');
  await tap(host, 'End stream');
  await expect(viewer.getByText('Stream ended')).toBeVisible();
  await expect(field(viewer, 'Message')).not.toBeEditable();
  await expect(viewer.getByText('红色有 L 码吗？')).toBeVisible();
  await expect(viewer.locator('video')).toHaveCount(0);
  await shot(viewer, 'live-ended');
  await expect(host.getByText('Your last stream has ended')).toBeVisible();

  expect(await encoder.disconnected).toBe('The stream has ended');
  const latecomer = await watch(await world.newReseller(), (await ownSession(merchant)).id);
  expect(await latecomer.say('还在吗')).toBe('ended');
});

test('chat survives a dropped socket, and can be muted, blocked and reported', async ({
  world,
  open,
}) => {
  const { host: merchant, sessionId } = await newStream(world);
  const spammer = await world.newReseller('广告号');
  const other = await watch(spammer, sessionId);
  await other.say('before');

  const page = await open(await world.newReseller());
  const chat = page.getByRole('log', { name: 'Chat' });
  let link: 'up' | 'deaf' | 'down' = 'up';
  let socket: WebSocketRoute;
  await page.routeWebSocket(/socket\/chat/, (route) => {
    if (link === 'down') return route.close();
    socket = route;
    route.connectToServer().onMessage((frame) => link === 'up' && route.send(frame));
  });
  await page.reload();
  await openTab(page, 'Live');
  await tap(page, /春装上新/);
  await expect(chat.getByText('before')).toBeVisible();

  await test.step('nothing is lost or doubled', async () => {
    link = 'deaf';
    await say(page, 'unanswered');
    await expect.poll(other.texts).toContain('unanswered');
    link = 'down';
    await socket.close();
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await other.say('missed');
    await say(page, 'queued');
    await shot(page, 'live-reconnecting');

    link = 'up';
    const all = ['before', 'unanswered', 'missed', 'queued'];
    await expect.poll(other.texts).toEqual(all);
    await expect(page.getByText(/Reconnecting…|Sending…/)).toHaveCount(0);
    await expect(chat.getByText(/^[a-z]+$/)).toHaveText(all.toReversed());
  });

  await test.step('a block lasts across a restart, and into another room', async () => {
    await tap(chat, /missed/);
    await tap(page, 'Report this message');
    await shot(page, 'live-report');
    await tap(page, 'Spam');
    await expect(page.getByText('Reported. Thank you.')).toBeVisible();
    await tap(chat, /missed/);
    await tap(page, /^Block/);
    await expect(chat.getByText(/^[a-z]+$/)).toHaveText(['queued', 'unanswered']);

    await merchant.call('endLiveSession', { sessionId });
    const next = await goLive(merchant, { title: '返场' });
    await (await watch(spammer, next.sessionId)).say('again');
    await page.reload();
    await openTab(page, 'Live');
    await tap(page, /返场/);
    await say(page, 'hello');
    await expect(chat.getByText('小美优选')).toBeVisible();
    await expect(chat.getByText('again')).toHaveCount(0);

    await tap(page, 'More');
    await tap(page, 'Unblock 广告号');
    await tap(page, 'Close');
    await expect(chat.getByText('again')).toBeVisible();
  });

  await test.step('the host mutes her', async () => {
    const host = await open(merchant, { language: 'zh', width: 320, height: 568 });
    await openTab(host, '开播');
    await tap(host, '进入直播间');
    await tap(host, /hello/);
    await shot(host, 'live-mute-zh');
    await tap(host, /^禁言/);
    await expect(page.getByPlaceholder('You are muted')).not.toBeEditable();
  });

  await page.context().setOffline(true);
  await expect(page.getByText('Live needs a connection')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('Live needs a connection')).toBeVisible();
  await expect(page.getByText('返场')).toHaveCount(0);
});

test('Go Live names a wrong codec, and warns of rare keyframes', async ({ world, open }) => {
  const stream = await newStream(world);
  const hevc = await StandInEncoder.connect(stream);
  hevc.send({ type: 9, streamId: 1, timestamp: 0, payload: Buffer.from('\x90hvc1', 'latin1') });
  const page = await open(stream.host, { width: 320, height: 568 });
  await openTab(page, 'Go Live');
  await expect(page.getByText('H.265 (HEVC) is not supported')).toBeVisible();

  const slow = await StandInEncoder.connect(stream);
  for (const message of loopClip()) {
    if (message.timestamp > 1100) break;
    slow.send({ ...message, timestamp: message.timestamp * 8 });
  }
  await expect(page.getByText('Keyframes are 8 s apart, so viewers are about 28 s')).toBeVisible();
  await expect(page.getByText('is not supported')).toHaveCount(0);
  await shot(page, 'live-keyframes');
});
