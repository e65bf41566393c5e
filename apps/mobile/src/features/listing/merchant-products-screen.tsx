import { MAX_TITLE_LENGTH, PRODUCT_STATUSES } from '@huoyuan/contract/endpoints/listing';
import SearchX from 'lucide-react-native/icons/search-x';
import Shirt from 'lucide-react-native/icons/shirt';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../data/paged-list';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { TopTabs } from '../../navigation/top-tabs';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useDebounced } from '../../ui/use-debounced';
import { HeaderButtons } from '../inbox/header-buttons';
import { NewProductButton } from './new-product-button';
import { ProductRow } from './product-row';
import { Reminders } from './reminders';
import { shopStrings } from './shop/strings';
import { listingStrings } from './strings';

const tabs = ['all', ...PRODUCT_STATUSES] as const;
type Tab = (typeof tabs)[number];

export function MerchantProductsScreen(): ReactNode {
  const t = useStrings(listingStrings);
  const shop = useStrings(shopStrings);
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<Tab>('all');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());

  return (
    <Screen
      scroll={false}
      header={
        <SearchField
          label={t.search}
          value={typed}
          onChangeText={setTyped}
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
              accessibilityLabel={shop.title}
              onPress={() => navigate('ShopSettings')}
            />
            <NewProductButton />
          </Row>
        </>
      }
    >
      <TopTabs
        tabs={tabs.map((key) => ({ key, label: t.tabs[key] }))}
        value={tab}
        onChange={setTab}
        renderTab={(key) => <Products tab={key} search={search} />}
      />
    </Screen>
  );
}

function Products({ tab, search }: { tab: Tab; search: string }): ReactNode {
  const t = useStrings(listingStrings);
  const status = tab === 'all' ? undefined : tab;
  const list = usePagedList(
    'listMerchantProducts',
    { status, search },
    { refreshOn: ['ordersChanged'] },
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
          <EmptyState icon={Shirt} {...t.empty[tab]} />
        )
      }
    />
  );
}
