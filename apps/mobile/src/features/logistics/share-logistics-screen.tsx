import type { CustomerParcel } from '@huoyuan/contract/endpoints/logistics';
import { parcelText } from '@huoyuan/domain/customer-parcel';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Loaded } from '../../data/loaded';
import { usePorts } from '../../data/ports';
import { useStore } from '../../data/store';
import { usePersisted } from '../../data/use-persisted';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/empty-state';
import { Picture } from '../../ui/picture';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Bone, Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme';
import { ImageButtons, TextButtons } from '../sharing/share-buttons';
import { sharingStrings } from '../sharing/strings';
import type { LogisticsRoutes } from './routes';
import { SharedParcels } from './shared-parcels';
import { logisticsStrings } from './strings';
import { useCardImage } from './use-card-image';

const formSchema = z.enum(['text', 'image', 'link']);

const cardSkeleton = (
  <Skeleton>
    <Bone height={360} />
  </Skeleton>
);

export function ShareLogisticsScreen(params: LogisticsRoutes['ShareLogistics']): ReactNode {
  const t = useStrings(logisticsStrings);
  const sharing = useStrings(sharingStrings);
  const language = useLanguage();
  const resource = useResource('getParcel', params, { refreshOn: ['ordersChanged'] });
  const [form = 'text', setForm] = usePersisted('logisticsForm', formSchema);
  const shared = useStore(SharedParcels);
  const { data } = resource;
  const card = useCardImage(form === 'image' ? data : undefined);

  function buttons(parcel: CustomerParcel): ReactNode {
    const mark = (): void => shared.add(parcel.trackingNo);
    if (form === 'image') return <ImageButtons file={card.value?.file} onHandedOver={mark} />;
    return (
      <TextButtons
        text={form === 'link' ? parcel.link : parcelText(parcel, language)}
        onHandedOver={mark}
      />
    );
  }

  function preview(parcel: CustomerParcel): ReactNode {
    const text = parcelText(parcel, language);
    if (form === 'link') return <LinkCard link={parcel.link} />;
    if (form === 'text') {
      return (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      );
    }
    if (card.failed) return <ErrorState message={t.notDrawn} onRetry={card.retry} />;
    if (!card.value) return cardSkeleton;
    const { file, aspectRatio } = card.value;
    return <Picture uri={file.uri} label={text} radius={radius.card} style={{ aspectRatio }} />;
  }

  return (
    <Screen title={t.shareLogistics} footer={data && buttons(data)}>
      <Segmented
        label={sharing.shareAs}
        options={formSchema.options.map((value) => ({ value, label: t.forms[value] }))}
        value={form}
        onChange={setForm}
      />
      <Loaded resource={resource} skeleton={cardSkeleton}>
        {preview}
      </Loaded>
      <Banner tone="green" icon={ShieldCheck} message={t.confidential} />
    </Screen>
  );
}

function LinkCard({ link }: { link: string }): ReactNode {
  const t = useStrings(logisticsStrings);
  const { links } = usePorts();
  return (
    <Card>
      <Text selectable>{link}</Text>
      <Text variant="caption" color="muted">
        {t.linkHint}
      </Text>
      <Button
        variant="text"
        icon={ExternalLink}
        label={t.preview}
        onPress={() => links.open(link)}
      />
    </Card>
  );
}
