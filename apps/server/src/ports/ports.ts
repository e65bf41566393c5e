import type { Logger } from 'pino';
import type { PaymentProvider } from './payments';

/** The only source of time. SQL never calls `now()`, so that tests can move it. */
export interface Clock {
  now(): Date;
}

/** SMS in China is sent from an approved template, so the port takes the code, not a text. */
export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
}

export interface MailSender {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface ErrorContext {
  /** The endpoint, route or job that failed. */
  source: string;
  userId?: string;
}

/** Gets the error as it was thrown, addresses and all: an adapter sends on only an allow-list. */
export interface Monitoring {
  report(error: unknown, context: ErrorContext): void;
}

/** What an entry point hands in. Where a provider is null, that function is unavailable. */
export interface Ports {
  clock: Clock;
  payments: PaymentProvider | null;
  sms: SmsSender | null;
  mail: MailSender | null;
  monitoring: Monitoring;
  log: Logger;
}
