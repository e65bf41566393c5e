import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Screen } from '../../ui/screen';
import { PrivacyNotice } from './notice';
import { privacyStrings } from './strings';

export function PrivacyNoticeScreen(): ReactNode {
  const t = useStrings(privacyStrings);
  return (
    <Screen title={t.notice}>
      <PrivacyNotice />
    </Screen>
  );
}
