import { lockUser } from '../accounts/lock-user';
import { idInPlaceOf } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { addLines } from './add-lines';

export const restoreCartLines: Handler<'restoreCartLines'> = async ({ db, caller }, { lines }) => {
  const user = await lockUser(db, caller.userId);
  // Never the former id itself, which comes from the phone and could be anybody's.
  const restored = lines.map((line) => ({ ...line, id: idInPlaceOf(line.id) }));
  return (await addLines(db, user, restored)) ?? {};
};
