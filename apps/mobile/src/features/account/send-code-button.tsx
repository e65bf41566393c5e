import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import type { Press } from '../../ui/touchable';
import { signInStrings } from './strings';

interface SendCodeButtonProps {
  /** How long until she may get another code. */
  secondsLeft: number | undefined;
  busy: boolean;
  onPress: Press;
}

/** Stands at the end of a code's field. */
export function SendCodeButton({ secondsLeft, busy, onPress }: SendCodeButtonProps): ReactNode {
  const t = useStrings(signInStrings);
  if (secondsLeft) return <Text color="muted">{t.resendIn(secondsLeft)}</Text>;
  return <Button variant="text" small label={t.sendCode} busy={busy} onPress={onPress} />;
}
