import { randomInt, randomUUID } from 'node:crypto';
import type { Account } from '@huoyuan/contract/endpoints/accounts';
import { isEmail } from '@huoyuan/domain/login';
import { DEFAULT_MARKUP } from '@huoyuan/domain/markup';
import { type Caller, type Handlers, Refusal } from './handlers';

/** Accounts, codes and sessions in maps. */
export class LocalAuth {
  /** The unused code of each login. */
  readonly codes = new Map<string, string>();
  /** The account behind each live token. */
  readonly sessions = new Map<string, Account>();
  private readonly accounts = new Map<string, Account>();
  private readonly passwords = new Map<string, string>();

  readonly handlers: Handlers = {
    requestCode: ({ login }) => {
      this.codes.set(login, String(randomInt(100_000, 1_000_000)));
      return {};
    },
    auth: (input) => {
      if ('password' in input) {
        const isRight = this.passwords.get(input.login) === input.password;
        return isRight ? this.signIn(input.login) : new Refusal('wrongPassword');
      }
      if (this.codes.get(input.login) !== input.code) return new Refusal('wrongCode');
      this.codes.delete(input.login);
      return this.signIn(input.login);
    },
    getAccount: (_, { account }) => account,
    chooseRole: (input, { account }) => {
      if (account.role) return new Refusal('roleAlreadyChosen');
      const { role, displayName } = input;
      const merchant = 'shopName' in input ? { id: randomUUID(), shopName: input.shopName } : null;
      return Object.assign(account, { role, displayName, senderName: displayName, merchant });
    },
    updateAccount: (changes, { account }) => Object.assign(account, changes),
    setPassword: ({ password }, { account }) => {
      this.passwords.set(account.login, password);
      return Object.assign(account, { hasPassword: true });
    },
    signOut: (_, { token }) => {
      this.sessions.delete(token);
      return {};
    },
  };

  private signIn(login: string): Caller {
    const account = this.accounts.get(login) ?? {
      id: randomUUID(),
      login,
      role: null,
      displayName: '',
      senderName: '',
      senderPhone: isEmail(login) ? null : login,
      defaultMarkupBp: DEFAULT_MARKUP,
      hasPassword: false,
      merchant: null,
    };
    const token = randomUUID();
    this.accounts.set(login, account);
    this.sessions.set(token, account);
    return { token, account };
  }
}
