import { z } from 'zod';
import type { ErrorContext, Ports } from '../ports/ports';

/** Records a failure that nobody expected. */
export type Report = (error: unknown, context: ErrorContext) => void;

const safeFields = z
  .object({ name: z.string(), code: z.coerce.string(), constraint: z.string() })
  .partial()
  .catch({});

export interface ErrorSummary extends z.output<typeof safeFields> {
  frames: string[];
}

/**
 * What may be said of an error outside the process. Its message and its other fields stay behind:
 * PostgreSQL and HTTP clients quote rows and bodies in them, and those hold addresses.
 */
export function summariseError(error: unknown): ErrorSummary {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { ...safeFields.parse(error), frames: frames.map((frame) => frame.trim()) };
}

export function createReport({ log, monitoring }: Ports): Report {
  return (error, context) => {
    log.error({ ...context, error: summariseError(error) }, 'failed');
    monitoring.report(error, context);
  };
}
