import type { Account } from '@huoyuan/contract/endpoints/accounts';
import type { Db } from '../database/database';
import type { Handler } from '../kernel/handler';

export async function loadAccount(db: Db, userId: string): Promise<Account> {
  const { passwordHash, merchantId, shopName, ...user } = await db
    .selectFrom('users')
    .leftJoin('merchants', 'merchants.userId', 'users.id')
    .select(['users.id', 'authId as login', 'role', 'passwordHash', 'defaultMarkupBp'])
    .select(['displayName', 'senderName', 'senderPhone'])
    .select(['merchants.id as merchantId', 'shopName'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    hasPassword: passwordHash !== null,
    merchant: merchantId && shopName ? { id: merchantId, shopName } : null,
  };
}

export const getAccount: Handler<'getAccount'> = ({ db, caller }) => loadAccount(db, caller.userId);
