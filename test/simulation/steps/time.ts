import { DAY, HOUR, MINUTE } from '@huoyuan/domain/time';
import { jobs } from '@huoyuan/server/features';
import type { Scene, Steps } from '../scene';

const URGENT_JOBS = [
  'checkPayments',
  'expireCheckouts',
  'expireGroups',
  'flagLateOrders',
  'sendRefunds',
];

export function moveClock({ clock, cluster, journal }: Scene, milliseconds: number) {
  clock.advance(milliseconds);
  cluster.announceTime();
  journal.count('clock moved');
}

export function runJob({ network }: Scene, name: string) {
  return network.insist({ path: '/dev/job', body: { name } });
}

async function passMinutes(scene: Scene) {
  moveClock(scene, scene.dice.between(MINUTE, 25 * MINUTE));
}

/** Everything falls due at once, as after an outage. */
async function passDays(scene: Scene) {
  moveClock(scene, scene.dice.between(HOUR, 2 * DAY));
  await Promise.all(URGENT_JOBS.map((name) => runJob(scene, name)));
}

function runJobOnBothServers(scene: Scene) {
  const name = scene.dice.pick(Object.keys(jobs));
  return Promise.all([runJob(scene, name), runJob(scene, name)]);
}

export const timeSteps: Steps = [
  [35, passMinutes],
  [4, passDays],
  [60, (scene) => runJob(scene, scene.dice.pick(URGENT_JOBS))],
  [25, runJobOnBothServers],
];
