import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^\w*(Error|Exception|Rejection)$/;
const BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** A stack starts with the message, whose lines can parse as frames: only the bundle's pass. */
function allowedFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE.test(filename))
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function allowedException({ type = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    stacktrace: { frames: allowedFrames(stacktrace?.frames) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/**
 * Builds the event that is sent: the error's class, its place in the code and the user's id. The
 * message is left out, like all else that is not named here, because any text can hold an address.
 */
export function allowedEvent(event: ErrorEvent, userId: string | null): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    user: userId === null ? undefined : { id: userId },
    exception: { values: event.exception?.values?.map(allowedException) },
    // Otherwise Sentry notes the address that the report came from.
    sdk: { settings: { infer_ip: 'never' } },
  };
}
