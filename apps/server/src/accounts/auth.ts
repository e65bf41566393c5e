import { isEmail } from '@huoyuan/domain/login';
import { DEFAULT_MARKUP } from '@huoyuan/domain/markup';
import { HOUR, MINUTE } from '@huoyuan/domain/time';
import { newId } from '../database/rows';
import type { Handler, RefusalOf, Reply } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { transact, type Work } from '../kernel/work';
import { loadAccount } from './get-account';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { spendCode } from './sign-in-codes';

const signInsPerIp: RateLimit = { name: 'signInsPerIp', max: 300, windowMs: HOUR };
const passwordTries: RateLimit = { name: 'passwordTries', max: 10, windowMs: 15 * MINUTE };

/** Each check commits by itself, so that a wrong try counts although the call is refused. */
export const auth: Handler<'auth'> = async (context, input) => {
  const { db, clock, ip } = context;
  const refusal =
    (await spendAllowance({ db, now: clock.now() }, signInsPerIp, ip)) ??
    ('code' in input
      ? await checkCode(context, input.login, input.code)
      : await checkPassword(context, input.login, input.password));
  return refusal ?? transact(context, (work) => signIn(work, input.login));
};

async function checkCode(
  services: Services,
  login: string,
  code: string,
): Promise<RefusalOf<'auth'> | null> {
  const isRight = await transact(services, (work) => spendCode(work, login, code));
  return isRight ? null : refuse('wrongCode');
}

async function checkPassword(
  { db, clock }: Services,
  login: string,
  password: string,
): Promise<RefusalOf<'auth'> | null> {
  const limited = await spendAllowance({ db, now: clock.now() }, passwordTries, login);
  if (limited) return limited;

  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('authId', '=', login)
    .executeTakeFirst();
  const isRight = await passwordMatches(password, user?.passwordHash ?? null);
  return isRight ? null : refuse('wrongPassword');
}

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
