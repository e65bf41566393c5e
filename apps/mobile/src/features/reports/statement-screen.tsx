import type { Output } from '@huoyuan/contract/calls';
import type { PeriodChoice } from '@huoyuan/contract/endpoints/reports';
import { formatYuan } from '@huoyuan/domain/money';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { CardList, headerOfCards } from '../../data/card-list';
import { Loaded } from '../../data/loaded';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Divider, Row } from '../../ui/layout';
import { Price } from '../../ui/price';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useShareFile } from '../sheets/use-share-file';
import { PeriodPicker } from './period-picker';
import { reportsStrings } from './strings';

type Statement = Output<'getStatement'>;

export function StatementScreen(): ReactNode {
  const t = useStrings(reportsStrings);
  const language = useLanguage();
  const shareFile = useShareFile();
  const [period, setPeriod] = useState<PeriodChoice>('thisMonth');
  const resource = useResource('getStatement', { period }, { refreshOn: ['ordersChanged'] });
  const exporting = useAction('exportStatement', {
    changes: [],
    refusals: { statementTooLong: t.tooLong },
    onDone: ({ file }) => shareFile(file),
  });
  const { data } = resource;

  return (
    <Screen
      scroll={false}
      title={t.statement}
      footer={
        <Button
          label={t.exportXlsx}
          disabled={!data?.days.length}
          busy={exporting.busy}
          onPress={() => exporting.run({ period, language })}
        />
      }
    >
      <CardList
        data={data?.days}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => <DayCard {...item} />}
        ListHeaderComponentStyle={headerOfCards}
        ListHeaderComponent={
          <>
            <PeriodPicker
              offered={['thisMonth', 'lastMonth']}
              value={period}
              lastDay={data?.period.to}
              onChange={setPeriod}
            />
            <Loaded resource={resource}>{(statement) => <Totals {...statement} />}</Loaded>
          </>
        }
        ListEmptyComponent={
          data && <EmptyState icon={ReceiptText} title={t.nothingDue} hint={t.nothingDueHint} />
        }
      />
    </Screen>
  );
}

function Totals({ period, isClosed, totals, notYetDue }: Statement): ReactNode {
  const t = useStrings(reportsStrings);
  return (
    <>
      <Card role="group" aria-label={t.due}>
        <Column gap="none">
          <Row justify="space-between">
            <Text bold>{t.due}</Text>
            <Badge tone={isClosed ? 'green' : 'amber'} label={isClosed ? t.closed : t.open} />
          </Row>
          <Price size="large" amount={totals.due} />
          <Text variant="caption" color="muted">
            {period.from} – {period.to} · {t.orders(totals.orderCount)}
          </Text>
        </Column>
        <Divider />
        <Sum label={t.sales} amount={totals.sales} />
        <Sum label={t.fees} amount={totals.fees} />
        <Sum label={t.refunds} amount={-totals.refunds} />
      </Card>
      <Card>
        <Sum label={t.notYetDue} amount={notYetDue} />
        <Text variant="caption" color="muted">
          {t.dueRule}
        </Text>
      </Card>
    </>
  );
}

function DayCard({ day, orderCount, refunds, due }: Statement['days'][number]): ReactNode {
  const t = useStrings(reportsStrings);
  const facts = [
    orderCount > 0 && t.orders(orderCount),
    refunds > 0 && `${t.refunds} ${formatYuan(refunds)}`,
  ];
  return (
    <Card>
      <Column gap="none">
        <Sum label={day} amount={due} />
        <Text variant="caption" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

function Sum({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Row justify="space-between">
      <Text>{label}</Text>
      <Text bold>{formatYuan(amount)}</Text>
    </Row>
  );
}
