import type { Handler } from '../kernel/handler';
import { loadAccount } from './get-account';

export const updateAccount: Handler<'updateAccount'> = async ({ db, caller }, changes) => {
  if (Object.keys(changes).length > 0) {
    await db.updateTable('users').set(changes).where('id', '=', caller.userId).execute();
  }
  return loadAccount(db, caller.userId);
};
