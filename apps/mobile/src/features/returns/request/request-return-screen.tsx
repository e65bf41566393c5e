import type { ReturnableLine } from '@huoyuan/contract/endpoints/returns';
import { lookUpById } from '@huoyuan/domain/collections';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PendingScreen } from '../../../data/pending-screen';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { useLeaveGuard } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { PhotoUploads } from '../../media/photo-uploads';
import type { ReturnsRoutes } from '../routes';
import { LinesCard } from './lines-card';
import { ReasonCard } from './reason-card';
import { requestStrings } from './strings';
import { useReturnForm } from './use-return-form';
import { WishCard } from './wish-card';

export function RequestReturnScreen({ orderId }: ReturnsRoutes['RequestReturn']): ReactNode {
  const t = useStrings(requestStrings);
  const resource = useResource('getOrderReturns', { orderId });
  const lines = resource.data?.lines ?? [];
  const first = lines.find(({ verdict }) => verdict === 'allowed') ?? lines[0];
  if (first) return <RequestForm orderId={orderId} lines={lines} firstLineId={first.id} />;
  return <PendingScreen title={t.title} resource={resource} />;
}

interface RequestFormProps {
  orderId: string;
  lines: ReturnableLine[];
  firstLineId: string;
}

const RequestForm = observer(function RequestForm({
  orderId,
  lines,
  firstLineId,
}: RequestFormProps): ReactNode {
  const t = useStrings(requestStrings);
  const { form, uploads, error, submit } = useReturnForm(orderId, firstLineId);
  const [lineId, reason] = useWatch({ control: form.control, name: ['lineId', 'reason'] });
  const line = lookUpById(lines)(lineId);
  useLeaveGuard(reason !== '' || uploads.items.length > 0);

  return (
    <Screen
      title={t.title}
      error={error}
      footer={
        <Button
          label={t.submit}
          disabled={line.verdict !== 'allowed'}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <LinesCard form={form} line={line} lines={lines} />
      <WishCard form={form} line={line} />
      <ReasonCard form={form} />
      <Card title={t.photos}>
        <PhotoUploads uploads={uploads} />
        <Text variant="caption" color="muted">
          {t.photosHint}
        </Text>
      </Card>
    </Screen>
  );
});
