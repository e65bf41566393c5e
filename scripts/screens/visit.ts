import { randomUUID } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';
import type { Language } from '@huoyuan/domain/language';
import type { Page } from '@playwright/test';
import type { Actor } from '../../dev/server/actor';
import type { ScratchServer } from '../../dev/server/scratch-server';
import { ConsoleErrors } from '../../test/browser/support/console-errors';
import type { PhoneRack } from '../../test/browser/support/phone-rack';
import { preparePhone } from '../../test/browser/support/prepare-phone';
import { setAirplaneMode } from '../../test/browser/support/steps';
import { type Case, inReach, type Step } from './cases/case';
import { examine, type Examined, SMALL } from './examine';
import type { Market } from './fill-market';
import { Network } from './network';
import { t } from './words';

export interface Stage {
  rack: PhoneRack;
  server: ScratchServer;
  /** Left out while the server is still empty. */
  market?: Market;
}

export interface Sight extends Examined {
  language: Language;
  state: 'full' | 'empty' | 'loading' | 'failing';
}

/**
 * Walks to a screen on a new phone. On the full market its last step meets a server that first
 * says nothing, then fails and then recovers, so that one walk shows three states.
 */
export async function visit(stage: Stage, visited: Case, language: Language): Promise<Sight[]> {
  const page = await stage.rack.newPhone(language, SMALL);
  const errors = new ConsoleErrors();
  errors.watch(page);
  errors.allow(/status of 500 .*\/api\/\w+$/);
  page.setDefaultTimeout(20_000);
  const network = await Network.of(page);

  const skeleton = page.getByRole('progressbar', { name: t.kit.loading[language] }).first();
  const sights: Sight[] = [];
  const mishaps: string[] = [];

  async function see(state: Sight['state']): Promise<void> {
    const unroll = state === visited.markets[0];
    sights.push({ language, state, ...(await examine(page, { unroll })) });
  }

  async function walk(steps: Step[]): Promise<void> {
    for (const step of steps) await step(page, language);
    await network.quiet();
    // A skeleton that outlasts the replies, good or bad, fails the visit here.
    if (!network.isHolding) await skeleton.waitFor({ state: 'hidden' });
  }

  async function walkIntoTrouble(steps: Step[]): Promise<void> {
    await network.set('hold');
    await walk(steps);
    if (!network.isHolding) return network.set('answer');
    await see('loading');
    await network.set('fail');
    await walk([]);
    await see('failing');
    await network.set('answer');
    await walk([tapRetry]);
    await walk([reconnect]);
  }

  const steps = [opening(stage, visited), ...visited.steps];
  const loadsAt = visited.loadsAtStart ? 0 : -1;
  try {
    await walk(steps.slice(0, loadsAt));
    await (stage.market ? walkIntoTrouble : walk)(steps.slice(loadsAt));
  } catch (error) {
    mishaps.push(`not reached: ${stripVTControlCharacters(String(error))}`);
  }
  await see(stage.market ? 'full' : 'empty');
  sights.at(-1)?.findings.push(...mishaps, ...errors.unexpected());
  await page.close();
  return sights;
}

function opening(stage: Stage, { start }: Case): Step {
  return async (page) => {
    if (typeof start === 'object') {
      await page.goto(stage.market?.links[start.link] ?? '');
      return;
    }
    if (start !== 'firstStart') await preparePhone(page, (await userFor(stage, start))?.token);
    await page.goto(stage.rack.appUrl);
    await page.getByRole('button').first().waitFor();
  };
}

async function userFor({ server, market }: Stage, start: Case['start']): Promise<Actor | null> {
  if (start === 'reseller') return market?.reseller ?? server.newReseller();
  if (start === 'merchant') return market?.merchant ?? server.newMerchant();
  return start === 'noRole' ? server.signIn(`${randomUUID()}@example.com`) : null;
}

async function tapRetry(page: Page, language: Language): Promise<void> {
  const retry = await inReach(page, 'button', { name: t.common.retry[language], exact: true });
  if (await retry.isVisible()) await retry.click();
}

/** Brings back what has no Retry of its own, such as a tab's badge. */
async function reconnect(page: Page): Promise<void> {
  await setAirplaneMode(page, true);
  await setAirplaneMode(page, false);
}
