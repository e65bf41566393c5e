import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { usePicks } from '../../data/use-picks';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { PickedProductsBar } from '../selection/picked-bars';
import { selectionStrings } from '../selection/strings';
import { PicksContext, SetListedContext } from './picks-context';

interface BrowsingScreenProps {
  header: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of Home and Search, in which she can pick several products to add or forward. */
export function BrowsingScreen({ header, action, children }: BrowsingScreenProps): ReactNode {
  const t = useStrings(selectionStrings);
  const picks = usePicks<ProductCard>();
  const [listed, setListed] = useState<ProductCard[]>();
  return (
    <Screen
      scroll={false}
      header={header}
      action={
        <>
          <IconButton
            icon={ListChecks}
            variant={picks.isOpen ? 'soft' : 'plain'}
            label={t.selectSeveral}
            onPress={() => (picks.isOpen ? picks.close() : picks.set([]))}
          />
          {action}
        </>
      }
      footer={picks.isOpen && <PickedProductsBar picks={picks} listed={listed} />}
    >
      <PicksContext value={picks}>
        <SetListedContext value={setListed}>{children}</SetListedContext>
      </PicksContext>
    </Screen>
  );
}
