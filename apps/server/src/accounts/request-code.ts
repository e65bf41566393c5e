import { RESEND_CODE_SECONDS } from '@huoyuan/contract/endpoints/accounts';
import { isEmail } from '@huoyuan/domain/login';
import { DAY, HOUR, SECOND } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { isRefusal, refuse } from '../kernel/refusal';
import { transact } from '../kernel/work';
import { CODE_LIFETIME_MINUTES, issueCode } from './sign-in-codes';

const RESEND_PAUSE: RateLimit = { name: 'resend', max: 1, windowMs: RESEND_CODE_SECONDS * SECOND };
const CODES_PER_LOGIN: RateLimit = { name: 'codesPerLogin', max: 10, windowMs: DAY };
/** A whole wholesale market can sit behind one address. */
const CODES_PER_IP: RateLimit = { name: 'codesPerIp', max: 100, windowMs: HOUR };

const LETTERS = {
  zh: (code: string) => ({
    subject: `货源登录验证码 ${code}`,
    text: `您的货源登录验证码是 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。如非本人操作，请忽略。`,
  }),
  en: (code: string) => ({
    subject: `Your Huoyuan code is ${code}`,
    text: `Enter ${code} within ${CODE_LIFETIME_MINUTES} minutes to sign in to Huoyuan. If you did not ask for it, ignore this message.`,
  }),
} satisfies Record<string, (code: string) => { subject: string; text: string }>;

export const requestCode: Handler<'requestCode'> = async (context, { login, language }) => {
  const { mail, sms } = context;
  if (isEmail(login) && !mail) return refuse('mailUnavailable');
  if (!isEmail(login) && !sms) return refuse('smsUnavailable');

  const code = await transact(
    context,
    async (work) =>
      (await spendAllowance(work, RESEND_PAUSE, login)) ??
      (await spendAllowance(work, CODES_PER_LOGIN, login)) ??
      (await spendAllowance(work, CODES_PER_IP, context.ip)) ??
      issueCode(work, login),
  );
  if (isRefusal(code)) return code;

  try {
    if (isEmail(login)) await mail?.send({ to: login, ...LETTERS[language](code) });
    else await sms?.sendCode(login, code);
    return {};
  } catch (error) {
    context.report(error, { source: 'requestCode' });
    return refuse('codeNotSent');
  }
};
