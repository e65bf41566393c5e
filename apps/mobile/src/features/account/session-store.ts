import { type Input, isUndecided, type Result } from '@huoyuan/contract/calls';
import { endpoints } from '@huoyuan/contract/endpoints';
import type { Account } from '@huoyuan/contract/endpoints/accounts';
import { action, makeObservable, observableRef } from 'mobx';
import { parseJson } from '../../data/parse-json';
import type { Ports } from '../../data/ports';
import { openUserScope, type UserScope } from '../../data/user-scope';
import { clearUserStorage } from '../../data/user-storage';
import { queueRevocation, sendRevocations } from './revocations';
import { ACCOUNT_KEY, TOKEN_KEY } from './storage-keys';

type SessionState =
  | { status: 'busy' | 'signedOut' }
  /** For now, neither the phone nor the server can say who is signed in. */
  | { status: 'undecided' }
  | { status: 'signedIn'; token: string; account: Account; scope: UserScope };

/** Who is signed in. Only the user, or the server's own refusal of her token, ends a session. */
export class SessionStore {
  state: SessionState = { status: 'busy' };
  private readonly ports: Ports;

  constructor(ports: Ports) {
    this.ports = ports;
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
  }

  /** Resumes the session kept on the phone. It needs no connection. */
  async restore(): Promise<void> {
    try {
      await this.resume();
    } catch (error) {
      this.ports.monitoring.report(error);
      if (this.state.status === 'busy') this.setState({ status: 'undecided' });
    }
  }

  /** Does what had to wait for a connection. */
  async catchUp(): Promise<void> {
    await sendRevocations(this.ports);
    const { state } = this;
    if (state.status !== 'signedIn') return;
    const fetched = await state.scope.api('getAccount', {});
    // A change made in the meantime is newer than this reply.
    if (fetched.ok && this.state === state) await this.setAccount(fetched.value);
  }

  async signIn(input: Input<'auth'>): Promise<Result<'auth'>> {
    const result = await this.ports.backend.call('auth', input);
    if (result.ok) {
      await this.ports.secureStorage.set(TOKEN_KEY, result.value.token);
      await this.begin(result.value.token, result.value.account);
    }
    return result;
  }

  /** Works without a connection too: the token is then revoked when there is one. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { token } = this.state;
    await queueRevocation(this.ports, token);
    await this.end(token);
    await sendRevocations(this.ports);
  }

  /** Takes the account that a call replied with. */
  async setAccount(account: Account): Promise<void> {
    if (this.state.status !== 'signedIn' || this.state.account.id !== account.id) return;
    this.setState({ ...this.state, account });
    await this.ports.storage.set(ACCOUNT_KEY, JSON.stringify(account));
  }

  private async resume(): Promise<void> {
    this.setState({ status: 'busy' });
    const { backend, secureStorage, storage } = this.ports;
    const token = await secureStorage.get(TOKEN_KEY);
    if (!token) return this.forgetUser();

    const kept = endpoints.getAccount.output.safeParse(parseJson(await storage.get(ACCOUNT_KEY)));
    if (kept.success) return this.begin(token, kept.data);

    const fetched = await backend.call('getAccount', {}, { token });
    if (fetched.ok) return this.begin(token, fetched.value);
    if (isUndecided(fetched.problem)) return this.setState({ status: 'undecided' });
    return this.forgetUser();
  }

  private async begin(token: string, account: Account): Promise<void> {
    const onSignedOut = (): void => void this.end(token);
    const scope = await openUserScope(this.ports, { userId: account.id, token, onSignedOut });
    this.ports.monitoring.setUser(account.id);
    this.setState({ status: 'signedIn', token, account, scope });
    await this.ports.storage.set(ACCOUNT_KEY, JSON.stringify(account));
  }

  /** Names its token, so that a late refusal of an old one cannot end the next session. */
  private async end(token: string): Promise<void> {
    const { state } = this;
    if (state.status !== 'signedIn' || state.token !== token) return;
    this.setState({ status: 'busy' });
    await state.scope.close();
    await this.forgetUser();
  }

  /** The token goes first: if the app is stopped half-way, the next start finishes the job. */
  private async forgetUser(): Promise<void> {
    const { files, monitoring, secureStorage, storage } = this.ports;
    try {
      await secureStorage.remove(TOKEN_KEY);
      await Promise.all([storage.remove(ACCOUNT_KEY), clearUserStorage(storage), files.clear()]);
    } finally {
      monitoring.setUser(null);
      this.setState({ status: 'signedOut' });
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
  }
}
