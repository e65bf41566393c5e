import { unique } from '@huoyuan/domain/collections';
import { lockUser } from '../accounts/lock-user';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { addLines } from './add-lines';
import { loadLines } from './load-cart';
import { removeLines } from './remove-lines';

/** Replaces the line, since its new form may equal another line or be several. */
export const changeCartLine: Handler<'changeCartLine'> = async ({ db, caller }, input) => {
  const { lineId, addressIds, ...changes } = input;
  const user = await lockUser(db, caller.userId);
  const [line] = await loadLines(db, user.id, { ids: [lineId] });
  if (!line) return refuse('notFound');

  const copies = unique(addressIds ?? [line.addressId]).map((addressId, index) => ({
    ...line,
    ...changes,
    addressId,
    // The first copy keeps the line's id, and with it its place in the cart.
    id: index === 0 ? lineId : undefined,
  }));
  await removeLines(db, user, [lineId]);
  return (await addLines(db, user, copies)) ?? {};
};
