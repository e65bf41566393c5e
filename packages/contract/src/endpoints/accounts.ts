import { normaliseLogin } from '@huoyuan/domain/login';
import { MAX_MARKUP } from '@huoyuan/domain/markup';
import { z } from 'zod';
import { action, command, query } from '../endpoint';
import { id, language, mobilePhone, nothing, text, typedPhone } from '../fields';

export const CODE_LENGTH = 6;
export const RESEND_CODE_SECONDS = 60;

const role = z.enum(['reseller', 'merchant']);
export type Role = z.output<typeof role>;

const phoneOrEmail = z.union([mobilePhone, z.email()]);

export const login = text(254)
  .overwrite(normaliseLogin)
  .refine((value) => phoneOrEmail.safeParse(value).success, 'Not a mobile number or e-mail');

export const signInCode = text(20).normalize('NFKC').length(CODE_LENGTH).regex(/^\d+$/);
export const password = z.string().min(8).max(128);
const enteredPassword = z.string().min(1).max(128);
export const personName = text(20).min(1);
export const shopName = text(30).min(2);

const accountSchema = z.object({
  id,
  /** The phone or e-mail address that she signs in with. */
  login: z.string(),
  /** Null until she has picked one. */
  role: role.nullable(),
  displayName: z.string(),
  senderName: z.string(),
  senderPhone: z.string().nullable(),
  defaultMarkupBp: z.int(),
  hasPassword: z.boolean(),
  merchant: z.object({ id, shopName: z.string() }).nullable(),
});
export type Account = z.output<typeof accountSchema>;

const credentialRefusals = {
  wrongCode: { message: 'The code is wrong or has expired' },
  wrongPassword: { message: 'The account or password is wrong' },
};

export const accountsEndpoints = {
  requestCode: action({
    summary: 'Send a one-time code to a phone or e-mail address',
    access: 'public',
    input: z.object({ login, language: language.default('zh') }),
    output: nothing,
    refusals: {
      smsUnavailable: { message: 'Sign-in by SMS is unavailable' },
      mailUnavailable: { message: 'Sign-in by e-mail is unavailable' },
      codeNotSent: { message: 'The code could not be sent' },
    },
  }),

  auth: action({
    summary: 'Sign in with a one-time code, which also creates the account, or with a password',
    access: 'public',
    input: z.union([
      z.object({ login, code: signInCode }),
      z.object({ login, password: enteredPassword }),
    ]),
    output: z.object({ token: z.string(), account: accountSchema }),
    refusals: credentialRefusals,
  }),

  getAccount: query({
    summary: 'The signed-in account',
    access: 'session',
    input: nothing,
    output: accountSchema,
  }),

  chooseRole: command({
    summary: 'Finish signing up with a display name and a role',
    access: 'session',
    input: z.discriminatedUnion('role', [
      z.object({ role: z.literal('reseller'), displayName: personName }),
      z.object({ role: z.literal('merchant'), displayName: personName, shopName }),
    ]),
    output: accountSchema,
    refusals: { roleAlreadyChosen: { message: 'This account already has a role' } },
  }),

  updateAccount: command({
    summary: 'Change the names, sender phone or default markup',
    access: 'member',
    input: z
      .object({
        displayName: personName,
        senderName: personName,
        senderPhone: typedPhone,
        defaultMarkupBp: z.int().min(0).max(MAX_MARKUP),
      })
      .partial(),
    output: accountSchema,
  }),

  setPassword: action({
    summary: 'Set the password, and sign every other phone out',
    access: 'member',
    input: z.object({
      password,
      proof: z
        .union([z.object({ code: signInCode }), z.object({ password: enteredPassword })])
        .optional()
        .describe('To replace a password: that password, or a one-time code'),
    }),
    output: accountSchema,
    refusals: credentialRefusals,
  }),

  signOut: action({
    summary: 'Revoke the token of this session',
    access: 'session',
    input: nothing,
    output: nothing,
  }),
};
