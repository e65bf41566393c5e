import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { OtherLanguageButton } from '../account/language-setting';
import { CONSENT_KEY, NOTICE_VERSION } from './consent';
import { PrivacyNotice } from './notice';
import { privacyStrings } from './strings';

/** Until the notice is accepted, its children are not mounted and monitoring is not started. */
export function ConsentGate({ children }: { children: ReactNode }): ReactNode {
  const { storage, monitoring } = usePorts();
  const [isAccepted, setIsAccepted] = useState<boolean>();

  const settle = useCallback(
    (version: string | null) => {
      if (version === NOTICE_VERSION) monitoring.start();
      setIsAccepted(version === NOTICE_VERSION);
    },
    [monitoring],
  );

  useEffect(() => {
    storage.get(CONSENT_KEY).then(settle, () => settle(null));
  }, [storage, settle]);

  function accept(): Promise<void> {
    settle(NOTICE_VERSION);
    return storage.set(CONSENT_KEY, NOTICE_VERSION);
  }

  if (isAccepted === undefined) return null;
  return isAccepted ? children : <ConsentQuestion onAccept={accept} />;
}

function ConsentQuestion({ onAccept }: { onAccept: () => Promise<void> }): ReactNode {
  const t = useStrings(privacyStrings);
  const [hasDeclined, setHasDeclined] = useState(false);
  return (
    <Screen
      title={t.notice}
      action={<OtherLanguageButton />}
      footer={
        <>
          {hasDeclined && <Banner message={t.declined} />}
          <Row>
            <Button grow variant="neutral" label={t.decline} onPress={() => setHasDeclined(true)} />
            <Button grow label={t.accept} onPress={onAccept} />
          </Row>
        </>
      }
    >
      <PrivacyNotice />
    </Screen>
  );
}
