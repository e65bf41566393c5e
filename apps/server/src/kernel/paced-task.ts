import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs a task as soon as it is wanted, but one run at a time, and with starts at least `gapMs`
 * apart. All the requests that come meanwhile share the next run.
 */
export class PacedTask {
  private isWanted = false;
  private running: Promise<void> | null = null;

  /** `task` must not reject. */
  constructor(
    private readonly task: () => Promise<void>,
    private readonly gapMs: () => number = () => 0,
  ) {}

  /** Tells whether this request found it idle, and so started it. */
  request(): boolean {
    this.isWanted = true;
    if (this.running) return false;
    this.running = this.runWhileWanted();
    return true;
  }

  async finished(): Promise<void> {
    await this.running;
  }

  private async runWhileWanted(): Promise<void> {
    while (this.isWanted) {
      this.isWanted = false;
      await Promise.all([this.task(), sleep(this.gapMs())]);
    }
    this.running = null;
  }
}
