import type { MailSender, SmsSender } from '@huoyuan/server/ports/ports';

export interface SentCode {
  to: string;
  code: string;
}

/** Keeps the sign-in codes that would have gone out by SMS or e-mail. */
export class Outbox implements SmsSender, MailSender {
  readonly codes: SentCode[] = [];

  sendCode(to: string, code: string): Promise<void> {
    this.codes.push({ to, code });
    return Promise.resolve();
  }

  send({ to, subject }: { to: string; subject: string }): Promise<void> {
    return this.sendCode(to, subject.replace(/\D/g, ''));
  }

  latestCodeFor(login: string): string | undefined {
    return this.codes.findLast((sent) => sent.to === login)?.code;
  }
}
