import type { World } from './world';

export async function somebodyWaitsForALock({ services }: World) {
  const { rowCount } = await services.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}
