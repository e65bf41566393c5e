import { inspect } from 'node:util';
import { createDice } from './dice';
import { IDLE, type Scene, type Steps } from './scene';
import { buyingSteps } from './steps/buying';
import { groupSteps } from './steps/groups';
import { orderSteps } from './steps/orders';
import { payingSteps } from './steps/paying';
import { returnSteps } from './steps/returns';
import { shopSteps } from './steps/shops';
import { timeSteps } from './steps/time';

const STEPS_AT_ONCE = 12;
const MOST_STEPS_PER_KILL = 490;
const FEWEST_KILLS = 4;
const STEPS_PER_SIGN_IN = 10_000;
const AUDITS = 10;

const everyStep: Steps = [
  ...buyingSteps,
  ...payingSteps,
  ...groupSteps,
  ...orderSteps,
  ...returnSteps,
  ...shopSteps,
  ...timeSteps,
  [20, ({ network }) => network.repeatOldCommand()],
];

/** A choice that finds nothing to act on does not count as a step. */
async function takeStep(scene: Scene) {
  const step = scene.dice.weighted(everyStep);
  if ((await step(scene)) === IDLE) await takeStep(scene);
}

interface Plan {
  seed: number;
  steps: number;
  /** Called while the steps go on, because later steps can hide what an earlier one broke. */
  checkpoint: (stepsTaken: number) => Promise<void>;
}

/** Takes the steps, several at once, with kills between them. It stops at the first fault. */
export async function takeSteps(scene: Scene, { seed, steps, checkpoint }: Plan) {
  const { cluster, journal, market } = scene;
  const stepsPerKill = Math.min(MOST_STEPS_PER_KILL, Math.ceil((steps + 1) / (FEWEST_KILLS + 1)));
  let begun = 0;

  async function keepStepping() {
    while (begun < steps && journal.faults.length === 0) {
      const number = ++begun;
      const dice = createDice(seed, `step ${number}`);
      try {
        if (number % stepsPerKill === 0) await cluster.killAndRestart(dice);
        if (number % STEPS_PER_SIGN_IN === 0) await market.signInAgain();
        await takeStep({ ...scene, dice });
        journal.count('step taken');
        if (number % Math.ceil(steps / AUDITS) === 0) await checkpoint(number);
      } catch (error) {
        journal.fault(`Step ${number} failed: ${inspect(error)}`);
      }
    }
  }

  await Promise.all(Array.from({ length: STEPS_AT_ONCE }, keepStepping));
}
