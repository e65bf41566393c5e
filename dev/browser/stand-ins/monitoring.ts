import type { MonitoringPort } from '../../../apps/mobile/src/ports/monitoring';

/** Reports go to the console, where they also fail a browser test. */
export function createMonitoring(): MonitoringPort {
  let started = false;
  let userId: string | null = null;
  return {
    start() {
      started = true;
    },
    setUser(id) {
      userId = id;
    },
    report(error) {
      if (started) console.error('Reported to monitoring', { userId }, error);
    },
  };
}
