import { RETURN_STAGES, type ReturnStage } from '@huoyuan/domain/returns';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../../data/paged-list';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { TopTabs } from '../../../navigation/top-tabs';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { HeaderButtons } from '../../inbox/header-buttons';
import { BulkShipButton } from '../../shipping/bulk/bulk-ship-button';
import { PrintAllTools } from '../steps/print-buttons';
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
      footer={
        stage === 'toSend' &&
        counts.toSend > 0 && (
          <Row>
            <PrintAllTools />
            <BulkShipButton parcels="exchanges" />
          </Row>
        )
      }
    >
      <TopTabs
        tabs={RETURN_STAGES.map((key) => ({ key, label: t.stages[key], badge: counts[key] }))}
        value={stage}
        onChange={setStage}
        renderTab={(key) => <StageReturns stage={key} />}
      />
    </Screen>
  );
}

function StageReturns({ stage }: { stage: ReturnStage }): ReactNode {
  const t = useStrings(returnsStrings);
  const list = usePagedList('listReturns', { stage }, { refreshOn: ['ordersChanged'] });
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={Undo2} {...t.empty[stage]} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReturnCard request={item} />}
    />
  );
}
