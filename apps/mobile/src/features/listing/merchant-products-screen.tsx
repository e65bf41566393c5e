import { MAX_TITLE_LENGTH, productStatuses } from '@huoyuan/contract/endpoints/listing';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Shirt from 'lucide-react-native/icons/shirt';
import Store from 'lucide-react-native/icons/store';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../data/paged-list';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { usePagedList } from '../../data/use-paged-list';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { TopTabs } from '../../ui/top-tabs';
import { useDebounced } from '../../ui/use-debounced';
import { HeaderButtons } from '../inbox/header-buttons';
import { DraftStore } from './draft-store';
import { ProductRow } from './product-row';
import { listingStrings } from './strings';

const tabs = ['all', ...productStatuses] as const;
type Tab = (typeof tabs)[number];

/** More would push the list off the screen. Older ones appear as these are saved or discarded. */
const DRAFTS_SHOWN = 2;

export function MerchantProductsScreen(): ReactNode {
  const t = useStrings(listingStrings);
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<Tab>('all');
  const [search, setSearch] = useState('');
  const searched = useDebounced(search.trim());
  const create = useAction('createProduct', {
    changes: [],
    onDone: (created) => navigate('ProductEditor', created),
  });

  return (
    <Screen
      scroll={false}
      header={
        <SearchField
          label={t.search}
          value={search}
          onChangeText={setSearch}
          maxLength={MAX_TITLE_LENGTH}
        />
      }
      action={<HeaderButtons />}
      footer={
        <>
          <Reminders />
          <Row>
            <Button
              variant="soft"
              icon={Store}
              label={t.shop}
              accessibilityLabel={t.shopSettings}
              onPress={() => navigate('ShopSettings')}
            />
            <Button
              grow
              icon={Plus}
              label={t.newProduct}
              busy={create.busy}
              onPress={() => create.run({})}
            />
          </Row>
        </>
      }
    >
      <TopTabs
        tabs={tabs.map((key) => ({ key, label: t.tabs[key] }))}
        value={tab}
        onChange={setTab}
        renderTab={(key) => <Products tab={key} search={searched} isShown={key === tab} />}
      />
    </Screen>
  );
}

function Products({
  tab,
  search,
  isShown,
}: {
  tab: Tab;
  search: string;
  isShown: boolean;
}): ReactNode {
  const t = useStrings(listingStrings);
  const status = tab === 'all' ? undefined : tab;
  const list = usePagedList(
    'listMerchantProducts',
    { status, search },
    { enabled: isShown, refreshOn: ['ordersChanged'] },
  );
  return (
    <PagedList
      list={list}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => <ProductRow product={item} />}
      empty={
        search ? (
          <EmptyState icon={SearchX} title={t.noMatch} hint={t.noMatchHint} />
        ) : (
          <EmptyState icon={Shirt} title={t.empty} hint={t.emptyHint} />
        )
      }
    />
  );
}

/** What keeps the shop from publishing, and edits that were left unsaved. */
const Reminders = observer(function Reminders(): ReactNode {
  const t = useStrings(listingStrings);
  const { navigate } = useNavigation();
  const { drafts } = useStore(DraftStore);
  const shop = useResource('getShop', {}).data;
  return (
    <>
      {shop?.isSuspended && <Banner message={t.refusals.shopSuspended} />}
      {shop?.returnAddress === null && (
        <Banner
          message={t.refusals.returnAddressMissing}
          action={{ label: t.setUp, onPress: () => navigate('ShopSettings') }}
        />
      )}
      {[...drafts].slice(-DRAFTS_SHOWN).map(([productId, { title }]) => (
        <Banner
          key={productId}
          message={t.unsaved(title || t.newProduct)}
          action={{ label: t.resume, onPress: () => navigate('ProductEditor', { productId }) }}
        />
      ))}
    </>
  );
});
