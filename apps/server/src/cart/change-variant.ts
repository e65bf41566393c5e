import { lockUser } from '../accounts/lock-user';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { addLines } from './add-lines';
import { loadLines } from './load-cart';
import { removeLines } from './remove-lines';

export const changeCartVariant: Handler<'changeCartVariant'> = async ({ db, caller }, input) => {
  const { lineIds, skuId } = input;
  const user = await lockUser(db, caller.userId);
  const lines = await loadLines(db, user.id, lineIds);
  if (lines.length < new Set(lineIds).size) return refuse('notFound');

  const changed = lines.map((line) => ({ ...line, skuId }));
  await removeLines(db, user, lineIds);
  return (await addLines(db, user, changed)) ?? {};
};
