import { randomUUID } from 'node:crypto';
import { lockUser } from '../accounts/lock-user';
import type { Handler } from '../kernel/handler';
import { addLines } from './add-lines';

/** So much of an id is its time and counter, by which the cart is ordered. The rest is random. */
const ORDERING_LENGTH = 26;

export const restoreCartLines: Handler<'restoreCartLines'> = async ({ db, caller }, { lines }) => {
  const user = await lockUser(db, caller.userId);
  const restored = lines.map((line) => ({ ...line, id: idInPlaceOf(line.id) }));
  return (await addLines(db, user, restored)) ?? {};
};

/** Never the former id itself, which comes from the phone and could be anybody's. */
function idInPlaceOf(formerId: string): string {
  return formerId.slice(0, ORDERING_LENGTH) + randomUUID().slice(ORDERING_LENGTH);
}
