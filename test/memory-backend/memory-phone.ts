import { randomUUID } from 'node:crypto';
import { observable, reaction, runInAction } from 'mobx';
import type { Ports } from '../../apps/mobile/src/data/ports';
import { SessionStore } from '../../apps/mobile/src/features/account/session-store';
import type { StoragePort } from '../../apps/mobile/src/ports/storage';
import type { Handlers } from './handlers';
import { MemoryBackend } from './memory-backend';

function storageOver(items: Map<string, string>): StoragePort {
  return {
    get: async (key) => items.get(key) ?? null,
    set: async (key, value) => void items.set(key, value),
    remove: async (key) => void items.delete(key),
    keys: async () => [...items.keys()],
  };
}

/** The app without its screens, on the few ports that stores use. */
export class MemoryPhone {
  readonly disk = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly keptFiles = new Set<string>();
  readonly backend: MemoryBackend;
  session: SessionStore;
  private readonly ports: Ports;
  private readonly isInFront = observable.box(true);

  constructor(backend = new MemoryBackend()) {
    this.backend = backend;
    this.ports = {
      backend,
      storage: storageOver(this.disk),
      secureStorage: storageOver(this.keychain),
      files: { clear: async () => this.keptFiles.clear() },
      network: { isOnline: () => true, subscribe: () => () => {} },
      foreground: {
        isActive: () => this.isInFront.get(),
        subscribe: (listener: (active: boolean) => void) =>
          reaction(() => this.isInFront.get(), listener),
      },
      monitoring: { start() {}, setUser() {}, report: (error: unknown) => Promise.reject(error) },
      randomId: randomUUID,
    } as unknown as Ports;
    this.session = new SessionStore(this.ports);
  }

  /** The signed-in user's scope, for `storeOf(phone.scope, SomeStore)`. */
  get scope() {
    const { state } = this.session;
    if (state.status !== 'signedIn') throw new Error('Nobody is signed in');
    return state.scope;
  }

  async signIn(login = '13800001234') {
    await this.backend.call('requestCode', { login });
    await this.session.signIn({ login, code: this.backend.auth.codes.get(login)! });
  }

  leaveApp() {
    runInAction(() => this.isInFront.set(false));
  }

  /** Stops the app and starts it again. Only what was stored is left. */
  async restart() {
    if (this.session.state.status === 'signedIn') await this.scope.close();
    this.session = new SessionStore(this.ports);
    await this.session.restore();
    await this.session.catchUp();
  }
}

/** A phone on which a new reseller is signed in, with a backend that also serves `handlers`. */
export async function resellersPhone(handlers?: Handlers) {
  const phone = new MemoryPhone(new MemoryBackend(handlers));
  await phone.signIn();
  await phone.scope.api('chooseRole', { role: 'reseller', displayName: '小美' });
  await phone.session.catchUp();
  phone.backend.handled.length = 0;
  return phone;
}
