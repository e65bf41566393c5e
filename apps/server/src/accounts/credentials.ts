import { MINUTE } from '@huoyuan/domain/time';
import { type RateLimit, type RateLimited, spendAllowance } from '../kernel/rate-limit';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { transact } from '../kernel/work';
import { passwordMatches } from './passwords';
import { spendCode } from './sign-in-codes';

const PASSWORD_TRIES: RateLimit = { name: 'passwordTries', max: 10, windowMs: 15 * MINUTE };

/** Commits by itself, so that a wrong try counts although the call is refused. */
export async function checkCredential(
  services: Services,
  login: string,
  credential: { code: string } | { password: string },
): Promise<Refusal<'wrongCode' | 'wrongPassword', undefined> | RateLimited | null> {
  if ('code' in credential) {
    const isRight = await transact(services, (work) => spendCode(work, login, credential.code));
    return isRight ? null : refuse('wrongCode');
  }

  const { db, clock } = services;
  const limited = await spendAllowance({ db, now: clock.now() }, PASSWORD_TRIES, login);
  if (limited) return limited;

  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('authId', '=', login)
    .executeTakeFirst();
  const isRight = await passwordMatches(credential.password, user?.passwordHash ?? null);
  return isRight ? null : refuse('wrongPassword');
}
