import { newId } from '../database/ids';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadAccount } from './get-account';
import { lockUser } from './lock-user';

export const chooseRole: Handler<'chooseRole'> = async ({ db, caller }, input) => {
  const user = await lockUser(db, caller.userId);
  if (user.role !== null) return refuse('roleAlreadyChosen');

  const { role, displayName } = input;
  await db
    .updateTable('users')
    .set({ role, displayName, senderName: displayName })
    .where('id', '=', user.id)
    .execute();
  if (input.role === 'merchant') {
    await db
      .insertInto('merchants')
      .values({ id: newId(), userId: user.id, shopName: input.shopName })
      .execute();
  }
  return loadAccount(db, user.id);
};
