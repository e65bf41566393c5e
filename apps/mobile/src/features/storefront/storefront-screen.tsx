import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { PendingScreen } from '../../data/pending-screen';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { OpenStorefront } from './open-storefront';
import { storefrontStrings } from './strings';

export function StorefrontScreen(): ReactNode {
  const t = useStrings(storefrontStrings);
  const storefront = useResource('getStorefront', {}, { offline: true });
  const open = useAction('openStorefront', { onDone: storefront.set });
  if (!storefront.data) return <PendingScreen title={t.title} resource={storefront} />;

  const { link } = storefront.data;
  if (link) return <OpenStorefront link={link} onClosed={storefront.set} />;
  return (
    <Screen
      title={t.title}
      footer={<Button label={t.switchOn} busy={open.busy} onPress={() => open.run({})} />}
    >
      <EmptyState icon={Store} title={t.off} hint={t.offHint} />
    </Screen>
  );
}
