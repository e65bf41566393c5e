import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/icon-button';
import type { TextFieldProps } from '../../ui/text-field';
import { accountStrings } from './strings';

/** The props that make a field hide a password, with a button to show it. */
export function usePasswordLook(): Partial<TextFieldProps> {
  const t = useStrings(accountStrings);
  const [shown, setShown] = useState(false);
  return {
    secureTextEntry: !shown,
    autoCapitalize: 'none',
    autoCorrect: false,
    suffix: (
      <IconButton
        icon={shown ? EyeOff : Eye}
        label={shown ? t.hidePassword : t.showPassword}
        onPress={() => setShown(!shown)}
      />
    ),
  };
}
