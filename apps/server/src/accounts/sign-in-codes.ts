import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@huoyuan/contract/endpoints/accounts';
import { after, MINUTE } from '@huoyuan/domain/time';
import type { Work } from '../kernel/work';

export const CODE_LIFETIME_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** Keyed with the server's secret, since a plain hash of six digits is undone in a moment. */
function hashCode({ settings }: Work, login: string, code: string): string {
  return createHmac('sha256', settings.secret).update(`code:${login}:${code}`).digest('base64url');
}

/** Makes a code that replaces any earlier one for this login. */
export async function issueCode(work: Work, login: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const issued = {
    codeHash: hashCode(work, login, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: after(work.now, CODE_LIFETIME_MINUTES * MINUTE),
  };
  await work.db
    .insertInto('signInCodes')
    .values({ authId: login, ...issued })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet(issued))
    .execute();
  return code;
}

/** Spends one try, and the whole code if it is right. Commit this even when the answer is no. */
export async function spendCode(work: Work, login: string, code: string): Promise<boolean> {
  const issued = await work.db
    .updateTable('signInCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('authId', '=', login)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', work.now)
    .returning('codeHash')
    .executeTakeFirst();
  if (issued?.codeHash !== hashCode(work, login, code)) return false;

  await work.db.deleteFrom('signInCodes').where('authId', '=', login).execute();
  return true;
}
