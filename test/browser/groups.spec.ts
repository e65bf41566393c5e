import { HOUR } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { groupSale, newMember, openGroup } from '../actors/groups';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, loseReply, openTab, tap } from './support/steps';

test('acceptance 10: the third member makes a group of three succeed, and its orders exist', async ({
  world,
  open,
}) => {
  const { merchant, reseller, groupId } = await openGroup(world);
  await newMember(world, groupId, '阿芳');
  const link = `huoyuan://group/${groupId}`;
  const starter = await open(reseller, { link, language: 'zh' });
  await expect(starter.getByText('还差 1 人')).toBeVisible();
  await shot(starter, 'group-zh');

  const friend = await world.newReseller('果果妈');
  const page = await open(null, { link });
  await field(page, 'Phone or e-mail').fill(friend.account.login);
  await tap(page, 'Send code');
  await expect.poll(() => world.outbox.latestCodeFor(friend.account.login)).toBeTruthy();
  await field(page, 'Code').fill(world.outbox.latestCodeFor(friend.account.login));

  await expect(page.getByText('2 of 3 joined')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'group-en');
  await tap(page, 'Join');
  await page.evaluate(() => navigator.clipboard.writeText('王果 13800005678 杭州西湖区文三路1号'));
  await tap(page, 'Recognise');
  await page.getByRole('switch', { name: /^My own address/ }).click();
  await shot(page, 'own-address-en');
  await tap(page, 'Save and use');
  await expect(page.getByText('Group price')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'join-en');
  await tap(page, 'Confirm · ¥49');
  await tap(page, 'Done');

  await expect(page.getByText('Group succeeded')).toBeVisible();
  await shot(page, 'succeeded-en');
  await expect(starter.getByText('拼团成功')).toBeVisible();
  const orders = await world.services.db.selectFrom('orders').selectAll().execute();
  expect(orders).toMatchObject(
    Array(3).fill({ state: 'paid', merchantId: merchant.account.merchant.id }),
  );
  expect(orders.filter((order) => order.toOwnAddress)).toMatchObject([
    { userId: friend.account.id },
  ]);
});

test('she starts a group from the mall, invites friends, and is refunded when it does not fill', async ({
  world,
  open,
  consoleErrors,
}) => {
  const { reseller, product } = await groupSale(world);
  const page = await open(reseller, { language: 'zh', width: 320, height: 640 });
  await tap(page, /拼团/);
  await expect(page.getByText('3 人团')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'mall-zh');
  await page.getByText(product.title).click();
  await tap(page, '选择收件人');
  await page.getByText('李明').click();
  await expect(page.getByText('包邮')).toBeVisible();
  await shot(page, 'start-zh');

  await test.step('her place is found although every reply is lost', async () => {
    consoleErrors.allow(/ERR_CONNECTION_RESET/);
    await page.route('**/api/startGroupBuy', loseReply);
    await tap(page, '提交 · ¥49');
    await expect(page.getByText('已为收件人李明占位')).toBeVisible();
    await shot(page, 'unpaid-zh');
    await tap(page, '去付款');
  });
  await tap(page, '完成');

  await tap(page, '邀请好友');
  await expect(page.getByText('打开链接的人会看到拼团价 ¥49')).toBeVisible();
  await shot(page, 'invite-zh');
  await tap(page, '复制');
  await expect(page.getByText('已复制')).toBeVisible();
  const invitation = await page.evaluate(() => navigator.clipboard.readText());
  const friend = await page.context().newPage();
  await friend.goto(invitation.match(/http\S+/)[0]);
  await expect(friend.getByRole('link', { name: '打开 App 参团' })).toBeVisible();
  await expectAccessible(friend);
  await shot(friend, 'invite-page-zh');
  await friend.close();

  world.clock.advance(24 * HOUR);
  await world.runJobs();
  await expect(page.getByText('拼团未成功')).toBeVisible();
  await tap(page, '返回');
  await openTab(page, '我的拼团');
  await page.getByText('拼团未成功').click();
  await tap(page, '查看退款');
  await expect(page.getByText('已退款').first()).toBeVisible();
  await shot(page, 'refund-zh');
});
