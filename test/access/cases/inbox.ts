import { paidOrder } from '../../actors/checkout';
import { inboxOf } from '../../actors/inbox';
import type { AccessCases } from '../access-case';

const withoutIds = async (world) => ({ caller: await world.newReseller(), input: {} });

async function onNotice(world) {
  const { merchant } = await paidOrder(world);
  const [notice] = await inboxOf(merchant);
  return { caller: merchant, input: { noticeId: notice.id } };
}

export const cases: AccessCases = {
  listNotices: withoutIds,
  countUnreadNotices: withoutIds,
  listNoticeSubjects: onNotice,
  markNoticeRead: onNotice,
};
