import { RETURN_STAGES, type ReturnStage } from '@huoyuan/domain/returns';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../../data/paged-list';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { TopTabs } from '../../../ui/top-tabs';
import { HeaderButtons } from '../../inbox/header-buttons';
import { shippingStrings } from '../../shipping/strings';
import { PrintButtons } from '../steps/print-buttons';
import { returnsStrings } from '../strings';
import { ReturnCard } from './return-card';
import { useOpenReturns } from './use-open-returns';

export function ReturnsInboxScreen(): ReactNode {
  const t = useStrings(returnsStrings);
  const [stage, setStage] = useState<ReturnStage>('toAnswer');
  const counts = { ...useOpenReturns(), closed: 0 };
  return (
    <Screen
      scroll={false}
      title={t.title}
      action={<HeaderButtons />}
      footer={stage === 'toSend' && counts.toSend > 0 && <BatchButtons />}
    >
      <TopTabs
        tabs={RETURN_STAGES.map((key) => ({ key, label: t.stages[key], badge: counts[key] }))}
        value={stage}
        onChange={setStage}
        renderTab={(key) => <StageReturns stage={key} shown={key === stage} />}
      />
    </Screen>
  );
}

function BatchButtons(): ReactNode {
  const { bulkShip } = useStrings(shippingStrings);
  const { navigate } = useNavigation();
  return (
    <>
      <PrintButtons />
      <Button label={bulkShip} onPress={() => navigate('BulkShip')} />
    </>
  );
}

function StageReturns({ stage, shown }: { stage: ReturnStage; shown: boolean }): ReactNode {
  const t = useStrings(returnsStrings);
  const list = usePagedList(
    'listReturns',
    { stage },
    { enabled: shown, refreshOn: ['ordersChanged'] },
  );
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={Undo2} title={t.noneHere} hint={t.noneHereHints[stage]} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReturnCard request={item} />}
    />
  );
}
