import { HOUR } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { transact } from '../kernel/work';
import { loadAccount } from './get-account';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';

const passwordChanges: RateLimit = { name: 'passwordChanges', max: 10, windowMs: HOUR };

/** Only a code creates an account, so every login that gets a password has been verified. */
export const setPassword: Handler<'setPassword'> = async (context, { password }) => {
  const { db, clock } = context;
  const { userId, sessionId } = context.caller;
  const limited = await spendAllowance({ db, now: clock.now() }, passwordChanges, userId);
  if (limited) return limited;

  const passwordHash = await hashPassword(password);
  return transact(context, async (work) => {
    await work.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessions(work, userId, { except: sessionId });
    return loadAccount(work.db, userId);
  });
};
