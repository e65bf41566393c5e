import { RESEND_CODE_SECONDS } from '@huoyuan/contract/endpoints/accounts';
import { SECOND } from '@huoyuan/domain/time';
import { useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useTask } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { signInStrings } from './strings';

interface CodeSender {
  send: (login: string) => Promise<{ ok: boolean }>;
  busy: boolean;
  error: string | undefined;
  /** The latest code's recipient, and how long until she may get another. */
  sent: { to: string; secondsLeft: number } | undefined;
}

export function useCodeSender(): CodeSender {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const { backend } = usePorts();
  const [sent, setSent] = useState<{ to: string; at: number; secondsLeft: number }>();

  const { run, busy, error } = useTask(
    (login: string) => backend.call('requestCode', { login, language }),
    {
      refusals: t.sendRefusals,
      inline: true,
      onDone: (_, to) => setSent({ to, at: Date.now(), secondsLeft: RESEND_CODE_SECONDS }),
    },
  );

  useEffect(() => {
    if (!sent || sent.secondsLeft <= 0) return;
    // Counted by the clock, because timers stand still while she reads her messages.
    const timer = setTimeout(() => {
      const waited = Math.floor((Date.now() - sent.at) / SECOND);
      setSent({ ...sent, secondsLeft: Math.max(0, RESEND_CODE_SECONDS - waited) });
    }, SECOND);
    return () => clearTimeout(timer);
  }, [sent]);

  return { send: run, busy, error, sent };
}
