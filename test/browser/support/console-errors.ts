import type { Page } from '@playwright/test';

/** Chromium's own lines about what is no fault: a refusal, and being offline on purpose. */
const EXPECTED = [/status of 4\d\d .*\/api\/\w+$/, /net::ERR_INTERNET_DISCONNECTED/];

export class ConsoleErrors {
  private readonly seen: string[] = [];
  private readonly allowed = [...EXPECTED];

  watch(page: Page) {
    // A DOMException comes with an empty stack.
    page.on('pageerror', (error) => this.seen.push(error.stack || String(error)));
    page.on('console', (line) => {
      if (line.type() === 'error') this.seen.push(`${line.text()} at ${line.location().url}`);
    });
  }

  /** For an error that the test provokes, such as a request that it aborts. */
  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  unexpected() {
    return this.seen.filter((error) => !this.allowed.some((pattern) => pattern.test(error)));
  }
}
