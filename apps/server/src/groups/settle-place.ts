import { groupStateAt } from '@huoyuan/domain/group-buy';
import { addNotices } from '../inbox/add-notices';
import type { Work } from '../kernel/work';
import { expireIfTakenDown } from './expire-groups';
import { announcePlaces, loadPlaces, markGivenUp, releaseUnits } from './places';
import { settleGroup } from './settle-group';
import type { GroupRow } from './tables';

/** Makes a member of whoever has paid this checkout. */
export async function seatMember(work: Work, locked: GroupRow, checkoutId: string): Promise<void> {
  const group = await expireIfTakenDown(work, locked);
  const members = (await loadPlaces(work.db, group)).filter((place) => place.state === 'paid');
  if (groupStateAt(group, members.length + 1, work.now) === 'open') {
    const notices = members.map(({ userId }) => ({ userId, subjectId: group.id }));
    await addNotices(work, 'group_joined', notices);
  }
  await work.db
    .updateTable('groupPlaces')
    .set({ state: 'paid' })
    .where('checkoutId', '=', checkoutId)
    .execute();
  await settleGroup(work, group);
}

/** Frees the place of a checkout that was cancelled unpaid. She may join again. */
export async function giveUpPlace(work: Work, group: GroupRow, checkoutId: string): Promise<void> {
  const places = await loadPlaces(work.db, group);
  const hers = places.filter((place) => place.checkoutId === checkoutId);
  await markGivenUp(work.db, hers);
  await settleGroup(work, group);
  await releaseUnits(work, group, hers);
  announcePlaces(work, hers);
}
