import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports/ports';

/** Somebody is waiting for her code, so a silent mail server is given up on early. */
const TIMEOUT_MS = 8000;

/** Sends mail through the server at an `smtp://` or `smtps://` address. */
export function createSmtpMail({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
