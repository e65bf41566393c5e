import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAccount } from '../account/use-account';
import { ExportRow } from './privacy-rows';
import { privacyStrings } from './strings';
import { useDeleteAccount } from './use-delete-account';

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings(privacyStrings);
  const fate = useAccount().merchant ? t.merchant : t.reseller;
  const business = useResource('getOpenBusiness', {});
  const deletion = useDeleteAccount();

  const isClear = business.data?.open.length === 0;
  return (
    <Screen title={t.deleteAccount} footer={<Button {...deletion} disabled={!isClear} />}>
      <Loaded resource={business}>
        {({ open }) => (
          <>
            {!isClear && (
              <Card title={t.notYet} outline="amber">
                {open.map((kind) => (
                  <Banner key={kind} message={t.open[kind]} />
                ))}
              </Card>
            )}
            <Card title={t.erased}>
              <Text>{fate.erased}</Text>
            </Card>
            <Card title={t.kept}>
              <Text>{fate.kept}</Text>
            </Card>
            <Card rows>
              <ExportRow />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
