import type { Group } from '@huoyuan/contract/endpoints/groups';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../data/paged-list';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { TopTabs } from '../../navigation/top-tabs';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Touchable } from '../../ui/touchable';
import { checkoutStrings } from '../checkout/strings';
import { GroupCard } from './group-card';
import { GroupGoods } from './group-goods';
import { groupStrings } from './strings';

const TABS = ['offers', 'open', 'mine'] as const;

export function GroupMallScreen(): ReactNode {
  const t = useStrings(groupStrings);
  const [tab, setTab] = useState<(typeof TABS)[number]>('offers');
  return (
    <Screen title={t.title} scroll={false}>
      <TopTabs
        tabs={TABS.map((key) => ({ key, label: t.tabs[key] }))}
        value={tab}
        onChange={setTab}
        renderTab={(key) =>
          key === 'offers' ? <Offers /> : <Groups scope={key} onEmpty={() => setTab('offers')} />
        }
      />
    </Screen>
  );
}

function Offers(): ReactNode {
  const t = useStrings(groupStrings);
  const { navigate } = useNavigation();
  return (
    <PagedList
      list={usePagedList('listGroupOffers', {})}
      empty={<EmptyState icon={Users} title={t.noOffers} hint={t.noOffersHint} />}
      keyExtractor={(offer) => offer.productId}
      renderItem={({ item }) => (
        <Touchable onPress={() => navigate('StartGroup', { productId: item.productId })}>
          <Card>
            <GroupGoods goods={item} prompt={t.startOne} />
          </Card>
        </Touchable>
      )}
    />
  );
}

function Groups({ scope, onEmpty }: { scope: 'open' | 'mine'; onEmpty: () => void }): ReactNode {
  const t = useStrings(groupStrings);
  const { navigate } = useNavigation();
  const { payNow } = useStrings(checkoutStrings);
  const seeOffers = { label: t.seeOffers, onPress: onEmpty };

  function nextStep({ state, myPlace }: Group): string | undefined {
    if (state !== 'open') return undefined;
    if (!myPlace) return t.join;
    return myPlace.isPaid ? t.invite : payNow;
  }

  return (
    <PagedList
      list={usePagedList('listGroups', { scope }, { refreshOn: ['groupChanged'] })}
      empty={<EmptyState icon={Users} title={t.noGroups[scope]} action={seeOffers} />}
      keyExtractor={(group) => group.id}
      renderItem={({ item }) => (
        <Touchable onPress={() => navigate('Group', { groupId: item.id })}>
          <GroupCard group={item} prompt={nextStep(item)} />
        </Touchable>
      )}
    />
  );
}
