import type * as Sentry from '@sentry/react-native';
import type { MonitoringPort } from '../ports/monitoring';
import { allowedEvent } from './allowed-event';

export function createMonitoring(
  sentry: Pick<typeof Sentry, 'init' | 'captureException'>,
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'integrations'>,
): MonitoringPort {
  let started = false;
  let userId: string | null = null;

  return {
    start() {
      if (started || !options.dsn) return;
      started = true;
      sentry.init({
        ...options,
        // The native SDKs send events of their own, with messages and a device id, that never
        // pass through `beforeSend`. So they are never started.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        defaultIntegrations: false,
        sendClientReports: false,
        beforeSend: (event) => allowedEvent(event, userId),
      });
    },
    setUser(id) {
      userId = id;
    },
    report(error) {
      if (started) sentry.captureException(error);
    },
  };
}
