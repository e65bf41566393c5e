import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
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
  const link = storefront.data?.link;
  if (link) return <OpenStorefront link={link} onClosed={storefront.set} />;

  return (
    <Screen
      title={t.title}
      footer={
        storefront.data && (
          <Button label={t.switchOn} busy={open.busy} onPress={() => open.run({})} />
        )
      }
    >
      <Loaded resource={storefront}>
        {() => <EmptyState icon={Store} title={t.off} hint={t.offHint} />}
      </Loaded>
    </Screen>
  );
}
