import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { endpoints } from '@huoyuan/contract/endpoints';
import { commonRefusals } from '@huoyuan/contract/problems';
import type { Page, Request, Route } from '@playwright/test';

/** Longer than a search field waits for more typing. */
const QUIET_MS = 400;
/** Longer than the client waits before its last retry. */
const QUIET_WHILE_FAILING_MS = 900;

/** A phone knows its account from signing in, so that one always gets through. */
const QUERY_PATHS = Object.entries<Endpoint>(endpoints)
  .filter(([name, { kind }]) => kind === 'query' && name !== 'getAccount')
  .map(([name]) => `/api/${name}`);

const { status, message } = commonRefusals.serverError;
const FAILURE = { status, json: { code: 'serverError', message } };

type Mode = 'answer' | 'hold' | 'fail';

/** Stands between one phone and the server, and holds or fails its queries. */
export class Network {
  private mode: Mode = 'answer';
  private held: Route[] = [];
  private readonly underWay = new Set<Request>();
  private lastTraffic = 0;

  async attachTo(page: Page): Promise<void> {
    const end = (request: Request): void => {
      this.underWay.delete(request);
      this.lastTraffic = performance.now();
    };
    page.on('request', (request) => {
      if (request.isNavigationRequest()) this.underWay.clear();
      this.underWay.add(request);
    });
    page.on('requestfinished', end).on('requestfailed', end);
    await page.route(
      ({ pathname }) => QUERY_PATHS.includes(pathname),
      (route) => this.handle(route),
    );
  }

  get isHolding(): boolean {
    return this.held.length > 0;
  }

  /** It applies to what is being held too. */
  async set(mode: Mode): Promise<void> {
    this.mode = mode;
    await Promise.all(this.held.splice(0).map((route) => this.handle(route)));
  }

  /** Waits until the app has stopped asking for things. */
  async quiet(): Promise<void> {
    const wanted = this.mode === 'fail' ? QUIET_WHILE_FAILING_MS : QUIET_MS;
    this.lastTraffic = performance.now();
    while (this.underWay.size > this.held.length || performance.now() - this.lastTraffic < wanted) {
      await sleep(50);
    }
  }

  private async handle(route: Route): Promise<void> {
    if (this.mode === 'hold') this.held.push(route);
    else if (this.mode === 'answer') await route.continue();
    else await route.fulfill(FAILURE);
  }
}
