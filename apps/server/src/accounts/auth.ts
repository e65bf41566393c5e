import { isEmail } from '@huoyuan/domain/login';
import { DEFAULT_MARKUP } from '@huoyuan/domain/markup';
import { HOUR } from '@huoyuan/domain/time';
import { newId } from '../database/ids';
import type { Handler, RefusalOf, Reply } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';
import { transact, type Work } from '../kernel/work';
import { checkCredential } from './credentials';
import { loadAccount } from './get-account';
import { startSession } from './sessions';

const SIGN_INS_PER_IP: RateLimit = { name: 'signInsPerIp', max: 300, windowMs: HOUR };

export const auth: Handler<'auth'> = async (context, input) => {
  const { db, clock, ip } = context;
  const refusal =
    (await spendAllowance({ db, now: clock.now() }, SIGN_INS_PER_IP, ip)) ??
    (await checkCredential(context, input.login, input));
  return refusal ?? transact(context, (work) => signIn(work, input.login));
};

/** Starts a session for a login that has been proved, creating its account the first time. */
export async function signIn(
  work: Work,
  login: string,
): Promise<Reply<'auth'> | RefusalOf<'auth'>> {
  const user = await work.db
    .insertInto('users')
    .values({
      id: newId(),
      authId: login,
      senderPhone: isEmail(login) ? null : login,
      defaultMarkupBp: DEFAULT_MARKUP,
      createdAt: work.now,
    })
    // Changes nothing, but unlike `do nothing` it returns the row that is there.
    .onConflict((conflict) =>
      conflict.column('authId').doUpdateSet((row) => ({ createdAt: row.ref('users.createdAt') })),
    )
    .returning(['id', 'suspendedAt'])
    .executeTakeFirstOrThrow();
  if (user.suspendedAt) return refuse('suspended');

  return { token: await startSession(work, user.id), account: await loadAccount(work.db, user.id) };
}
