import { hash } from 'node:crypto';

/** A short text that is equal for equal JSON, and gives none of it away. */
export function fingerprintOf(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url');
}
