import { type ChildProcess, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Clock } from '@huoyuan/server/ports/ports';
import type { Settings } from '@huoyuan/server/settings';
import type { Dice } from './dice';
import type { Journal } from './journal';

const SERVERS = 2;

interface Setup {
  bundle: string;
  settings: Settings;
  providerUrl: string;
  clock: Clock;
  journal: Journal;
}

/** The server processes, and the load balancer in front of them. */
export class Cluster {
  private readonly children = new Set<ChildProcess>();
  /** Those that listen, with their addresses. */
  private readonly serving = new Map<ChildProcess, string>();
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private crash?: Error;
  private turn = 0;

  constructor(private readonly setup: Setup) {}

  async start() {
    await Promise.all(Array.from({ length: SERVERS }, () => this.startOne()));
  }

  async stop() {
    await Promise.all([...this.children].map((child) => this.kill(child)));
  }

  async killAndRestart(dice: Dice) {
    while (this.serving.size === 0) await this.nextChange();
    await this.kill(dice.pick([...this.serving.keys()]));
    this.setup.journal.count('server killed');
    await this.startOne();
  }

  /** The servers hear of it one after the other, so for a moment their clocks disagree. */
  announceTime() {
    // A server that dies meanwhile gets the time when it starts again.
    for (const child of this.children) child.send(this.time(), () => {});
  }

  /** Has the next server in turn answer. Gives null if it was killed before it did. */
  async ask<Reply>(exchange: (origin: string) => Promise<Reply>): Promise<Reply | null> {
    while (this.serving.size === 0) await this.nextChange();
    const [child, origin] = [...this.serving][this.turn++ % this.serving.size];
    try {
      return await exchange(origin);
    } catch (error) {
      if (!child.killed) throw error;
      this.setup.journal.count('request cut off by a kill');
      return null;
    }
  }

  private time() {
    return { aheadMs: this.setup.clock.now().getTime() - Date.now() };
  }

  private async nextChange() {
    if (this.crash) throw this.crash;
    await once(this.changes, 'change');
  }

  private async startOne() {
    const { bundle, settings, providerUrl, journal } = this.setup;
    const child = fork(bundle, [JSON.stringify({ settings, providerUrl, ...this.time() })], {
      execArgv: ['--no-deprecation'],
      stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
    });
    this.children.add(child);
    child.stderr.on('data', (output) => journal.fault(`A server reported: ${output}`));
    child.once('message', (origin: string) => {
      if (!child.killed) this.serving.set(child, origin);
      this.changes.emit('change');
    });
    child.once('close', (code) => {
      this.children.delete(child);
      this.serving.delete(child);
      if (!child.killed) this.crash = new Error(`A server ended by itself, with code ${code}`);
      this.changes.emit('change');
    });
    while (!this.serving.has(child) && !child.killed) await this.nextChange();
  }

  private async kill(child: ChildProcess) {
    this.serving.delete(child);
    child.kill('SIGKILL');
    await once(child, 'close');
  }
}
