import type pg from 'pg';
import type { MovableClock } from '../../dev/server/movable-clock';
import type { Cluster } from './cluster';
import type { Dice } from './dice';
import type { Journal } from './journal';
import type { Ledger } from './ledger';
import type { Market } from './market';
import type { Network } from './network';
import type { Provider } from './provider';

/** All that a step can use. */
export interface Scene {
  clock: MovableClock;
  cluster: Cluster;
  dice: Dice;
  journal: Journal;
  ledger: Ledger;
  market: Market;
  network: Network;
  /** Only for reading: every change goes through a server. */
  pool: pg.Pool;
  provider: Provider;
}

/** Things that somebody does, each with how often it is chosen. One gives `IDLE` if it cannot. */
export type Steps = [weight: number, step: (scene: Scene) => Promise<unknown>][];

export const IDLE = Symbol('There was nothing to do it to');

/** A condition that passes over one row in eight in each state, which is so left to its deadline. */
export const notForgotten = (table: string) => `md5(${table}.id || ${table}.state) !~ '^[01]'`;

/** So few that people collide on the same rows. */
const NEWEST = 6;

/** A step on one of the newest rows of a query. The row may have changed by the time it acts. */
export function onOneOf(query: string, act: (scene: Scene, row) => Promise<unknown>) {
  return async (scene: Scene) => {
    const { rows } = await scene.pool.query(`${query} order by 1 desc limit ${NEWEST}`);
    return rows.length > 0 ? act(scene, scene.dice.pick(rows)) : IDLE;
  };
}
