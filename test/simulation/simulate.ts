import { sumBy } from '@huoyuan/domain/collections';
import type { Services } from '@huoyuan/server/kernel/services';
import { startScratchServer } from '../../dev/server/scratch-server';
import { bundleServer } from './bundle-server';
import { Cluster } from './cluster';
import { countPaths, missedPaths } from './coverage';
import { createDice } from './dice';
import { Journal } from './journal';
import { Ledger } from './ledger';
import { openMarket } from './market';
import { Network } from './network';
import { Provider } from './provider';
import type { Scene } from './scene';
import { takeSteps } from './take-steps';
import { auditFaults, deadlocks, differencesFromProvider } from './verdicts';
import { windDown } from './wind-down';

interface Options {
  /** Fixes every roll of the dice. How the processes interleave is still up to the machine. */
  seed: number;
  steps: number;
  onProgress?: (stepsTaken: number) => void;
}

async function runAndJudge(scene: Scene, services: Services, { seed, steps, onProgress }: Options) {
  const { cluster, journal, ledger, provider } = scene;
  const record = (faults: string[]) => faults.forEach((fault) => journal.fault(fault));
  const isSound = () => journal.faults.length === 0;

  async function checkpoint(stepsTaken: number) {
    record(await auditFaults(services));
    onProgress?.(stepsTaken);
  }
  await takeSteps(scene, { seed, steps, checkpoint });

  // Until the jobs have caught up, the provider rightly knows more than we do.
  const windsDown = isSound();
  if (windsDown) await windDown(scene);
  await cluster.stop();
  if (windsDown) record(await differencesFromProvider(services, provider.cashier));

  record(await auditFaults(services));
  record(await ledger.differences());
  await countPaths(scene);
  record(await deadlocks(services));
  if (isSound()) record(missedPaths(scene, steps));
}

/** Runs a market on two server processes and a new database, and says what went astray. */
export async function simulate(options: Options) {
  const diceFor = (purpose: string) => createDice(options.seed, purpose);
  const journal = new Journal();
  const provider = new Provider(diceFor('provider'), journal);
  // This server only makes the database, the people and their goods. No step is sent to it.
  const [founder, bundle] = await Promise.all([startScratchServer(), bundleServer()]);
  const { clock, services } = founder;
  const { pool, settings } = services;
  const providerUrl = await provider.listen();
  const cluster = new Cluster({ bundle: bundle.file, settings, providerUrl, clock, journal });

  try {
    const [market] = await Promise.all([openMarket(founder), cluster.start()]);
    const ledger = new Ledger(pool);
    await ledger.open();
    const network = new Network(cluster, diceFor('network'), journal, ledger);
    const dice = diceFor('scene');
    const scene = { clock, cluster, dice, journal, ledger, market, network, pool, provider };
    await runAndJudge(scene, services, options);
  } catch (error) {
    journal.fault(`The run broke off: ${error.stack}`);
  } finally {
    await cluster.stop();
    await Promise.all([provider.close(), founder.close(), bundle.remove()]);
  }

  const paid = [...provider.cashier.trades.values()].filter(({ status }) => status === 'paid');
  const refunds = paid.flatMap((trade) => [...trade.refunds.values()]);
  return {
    counts: journal.counts,
    faults: [...new Set(journal.faults)],
    captured: sumBy(paid, ({ amount }) => amount),
    refunded: sumBy(refunds, (amount) => amount),
  };
}
