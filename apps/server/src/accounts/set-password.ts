import { HOUR } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';
import { transact } from '../kernel/work';
import { checkCredential } from './credentials';
import { loadAccount } from './get-account';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';

const PASSWORD_CHANGES: RateLimit = { name: 'passwordChanges', max: 10, windowMs: HOUR };

/** Only a code creates an account, so every login that gets a password has been verified. */
export const setPassword: Handler<'setPassword'> = async (context, { password, proof }) => {
  const { db, clock } = context;
  const { userId, sessionId } = context.caller;
  const limited = await spendAllowance({ db, now: clock.now() }, PASSWORD_CHANGES, userId);
  if (limited) return limited;

  const user = await db
    .selectFrom('users')
    .select(['authId', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // A retry after a lost reply finds the password changed already, and its proof spent.
  if (user.passwordHash && !(await passwordMatches(password, user.passwordHash))) {
    if (!proof) return refuse('wrongPassword');
    const refusal = await checkCredential(context, user.authId, proof);
    if (refusal) return refusal;
  }

  const passwordHash = await hashPassword(password);
  return transact(context, async (work) => {
    await work.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessions(work, userId, { except: sessionId });
    return loadAccount(work.db, userId);
  });
};
