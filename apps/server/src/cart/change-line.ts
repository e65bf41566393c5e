import { splitLine } from '@huoyuan/domain/cart';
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
  const [line] = await loadLines(db, user.id, [lineId]);
  if (!line) return refuse('notFound');

  const shares = splitLine({ ...line, ...changes }, unique(addressIds ?? [line.addressId]));
  // The first share keeps the line's id, and with it its place in the cart.
  const lines = shares.map((share, index) => ({ ...share, id: index === 0 ? lineId : undefined }));
  await removeLines(db, user, [lineId]);
  return (await addLines(db, user, lines)) ?? {};
};
