import type { Clock } from '@huoyuan/server/ports/ports';

/** Runs like the system's clock, and can be put forward. */
export class MovableClock implements Clock {
  private aheadMs = 0;

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }

  advance(milliseconds: number): void {
    this.aheadMs += milliseconds;
  }
}
