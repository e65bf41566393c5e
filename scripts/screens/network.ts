import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@huoyuan/contract/endpoint';
import { endpoints } from '@huoyuan/contract/endpoints';
import { commonRefusals } from '@huoyuan/contract/problems';
import type { Page, Request, Route } from '@playwright/test';
import { laidOut } from './laid-out';

/** Longer than a search field waits for more typing. */
const QUIET_MS = 400;
/** Longer than the client waits before its last retry. */
const QUIET_WHILE_FAILING_MS = 900;
/** A screen that polls is never quiet for long. */
const MOST_WAITS = 10;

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
  private ended = 0;

  private constructor(private readonly page: Page) {
    const end = (request: Request): void => {
      this.underWay.delete(request);
      this.ended += 1;
    };
    page.on('request', (request) => {
      if (request.isNavigationRequest()) this.underWay.clear();
      this.underWay.add(request);
    });
    page.on('requestfinished', end).on('requestfailed', end);
  }

  static async of(page: Page): Promise<Network> {
    const network = new Network(page);
    await page.route(
      ({ pathname }) => QUERY_PATHS.includes(pathname),
      (route) => network.handle(route),
    );
    return network;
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
    for (let wait = 0; wait < MOST_WAITS; wait++) {
      const endedBefore = this.ended;
      await sleep(this.mode === 'fail' ? QUIET_WHILE_FAILING_MS : QUIET_MS);
      // On a busy machine it may still be drawing what will ask next.
      await laidOut(this.page);
      if (this.ended === endedBefore && this.underWay.size <= this.held.length) return;
    }
  }

  private async handle(route: Route): Promise<void> {
    if (this.mode === 'hold') this.held.push(route);
    else if (this.mode === 'answer') await route.continue();
    else await route.fulfill(FAILURE);
  }
}
