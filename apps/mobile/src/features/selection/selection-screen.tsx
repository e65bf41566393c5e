import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import QrCode from 'lucide-react-native/icons/qr-code';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Loaded } from '../../data/loaded';
import { usePorts } from '../../data/ports';
import { StaleBanner } from '../../data/stale-banner';
import { useStore } from '../../data/store';
import { usePicks } from '../../data/use-picks';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { TopTabs } from '../../navigation/top-tabs';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ForwardHistory } from '../forwarding/forward-history';
import { ResumeBanner } from '../forwarding/queue/resume-banner';
import { storefrontStrings } from '../storefront/strings';
import { EVERYTHING, narrow } from './filters';
import { ItemList } from './item-list';
import { PickedItemsBar } from './picked-bars';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';

const TABS = ['products', 'history'] as const;

export const SelectionScreen = observer(function SelectionScreen(): ReactNode {
  const t = useStrings(selectionStrings);
  const storefront = useStrings(storefrontStrings).title;
  const { navigate } = useNavigation();
  const selection = useFreshSelection();
  const picks = usePicks<ProductCard>();
  const [tab, setTab] = useState<(typeof TABS)[number]>('products');
  const [narrowing, setNarrowing] = useState(EVERYTHING);
  const { items, problem, refresh } = selection;
  const listed = useMemo(() => narrow(items ?? [], narrowing), [items, narrowing]);

  const footer = picks.isOpen ? (
    <PickedItemsBar
      picks={picks}
      picked={picks.items.flatMap(({ id }) => selection.itemOf(id) ?? [])}
      listed={listed}
    />
  ) : (
    <Button label={t.pickSeveral} onPress={() => picks.set([])} />
  );

  return (
    <Screen
      title={t.title}
      scroll={false}
      action={
        <Button
          variant="text"
          icon={QrCode}
          label={storefront}
          onPress={() => navigate('Storefront')}
        />
      }
      footer={tab === 'products' && Boolean(items?.length) && footer}
    >
      <ResumeBanner />
      {items && tab === 'products' && <StaleBanner problem={problem} onRetry={refresh} />}
      <TopTabs
        tabs={TABS.map((key) => ({ key, label: t[key] }))}
        value={tab}
        onChange={setTab}
        renderTab={(key) =>
          key === 'history' ? (
            <ForwardHistory />
          ) : (
            <Loaded resource={{ data: items, problem, refresh }} refusals={{}}>
              {(all) => (
                <ItemList
                  items={all}
                  listed={listed}
                  picks={picks}
                  narrowing={narrowing}
                  onNarrow={setNarrowing}
                />
              )}
            </Loaded>
          )
        }
      />
    </Screen>
  );
});

/** Freshens it when it comes into view, and when she returns to the app. */
function useFreshSelection(): SelectionStore {
  const selection = useStore(SelectionStore);
  const { foreground } = usePorts();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    selection.freshen();
    return foreground.subscribe((active) => {
      if (active) selection.freshen();
    });
  }, [selection, foreground, focused]);
  return selection;
}
