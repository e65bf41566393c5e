// Visits every screen in every state, saves a sheet of each, and reports what is wrong with them.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@huoyuan/domain/language';
import { chromium } from '@playwright/test';
import pMap from 'p-map';
import buildHost from '../../test/browser/support/build-host';
import { rackLaunchOptions, startPhoneRack } from '../../test/browser/support/phone-rack';
import { startWorld } from '../../test/support/world';
import type { Case } from './cases/case';
import { everyCase } from './cases/every-case';
import { fillMarket } from './fill-market';
import { type Sight, type Stage, visit } from './visit';
import { writeSheet } from './write-sheet';

const FOLDER = fileURLToPath(new URL('../../.data/screens', import.meta.url));

/** Each takes a phone for either language, and a phone spends half its time waiting. */
const SCREENS_AT_ONCE = { concurrency: 2 };

/** A screen's name brings its tabs and sheets too. */
function casesNamed(names: string[]): [string, Case][] {
  const unknown = names.find((name) => !(name in everyCase));
  if (unknown) {
    console.error(
      `There is no screen ${unknown}. Choose from: ${Object.keys(everyCase).join(' ')}`,
    );
    process.exit(2);
  }
  return Object.entries(everyCase).filter(
    ([name]) => names.length === 0 || names.some((it) => `${name}.`.startsWith(`${it}.`)),
  );
}

async function visitInBothLanguages(stage: Stage, visited: Case): Promise<Sight[]> {
  if (!visited.markets.includes(stage.market ? 'full' : 'empty')) return [];
  return (await Promise.all(LANGUAGES.map((language) => visit(stage, visited, language)))).flat();
}

/** Prints each finding once, with the states that have it. */
function report(name: string, sights: Sight[]): void {
  const findings = new Set(sights.flatMap((sight) => sight.findings));
  console.log(findings.size > 0 ? '✗' : '✓', name);
  for (const finding of findings) {
    const states = sights
      .filter((sight) => sight.findings.includes(finding))
      .map(({ language, state }) => `${language} ${state}`);
    console.log(`    ${finding.replace(/\s+/g, ' ')} (${states.join(', ')})`);
    process.exitCode = 1;
  }
}

const cases = casesNamed(process.argv.slice(2));
await mkdir(FOLDER, { recursive: true });
const [server, removeBuild, browser] = await Promise.all([
  startWorld(),
  buildHost(),
  chromium.launch(rackLaunchOptions()),
]);
const rack = await startPhoneRack(browser);
rack.connectTo(server.url);

try {
  const stage = { rack, server };
  const whileEmpty = await pMap(
    cases,
    ([, it]) => visitInBothLanguages(stage, it),
    SCREENS_AT_ONCE,
  );
  const market = await fillMarket(server);
  await pMap(
    cases,
    async ([name, visited], place) => {
      const sights = await visitInBothLanguages({ ...stage, market }, visited);
      sights.push(...(whileEmpty[place] ?? []));
      await writeSheet(name, sights, join(FOLDER, `${name}.jpg`));
      report(name, sights);
    },
    SCREENS_AT_ONCE,
  );
  console.log(`The sheets are in ${FOLDER}`);
} finally {
  await rack.close();
  await Promise.all([browser.close(), removeBuild()]);
  await server.close();
}
