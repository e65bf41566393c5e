import type { Output } from '@huoyuan/contract/calls';
import { canForward, publicPrice } from '@huoyuan/domain/selection';
import Eye from 'lucide-react-native/icons/eye';
import Power from 'lucide-react-native/icons/power';
import Store from 'lucide-react-native/icons/store';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import type { SkiaKit } from '../../ports/skia';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/overlays';
import { Picture } from '../../ui/picture';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { useAccount } from '../account/use-account';
import { SelectionStore } from '../selection/selection-store';
import { ImageButtons, TextButtons } from '../sharing/share-buttons';
import { sharingStrings } from '../sharing/strings';
import { useCardFile } from '../sharing/use-card-file';
import { drawCodeCard } from './draw-code-card';
import { storefrontStrings } from './strings';

const WAYS = ['code', 'link'] as const;

interface OpenStorefrontProps {
  link: string;
  onClosed: (storefront: Output<'closeStorefront'>) => void;
}

export function OpenStorefront({ link, onClosed }: OpenStorefrontProps): ReactNode {
  const t = useStrings(storefrontStrings);
  const sharing = useStrings(sharingStrings);
  const [way, setWay] = useState<(typeof WAYS)[number]>('code');
  const name = useAccount().displayName;
  const draw = useCallback(
    (kit: SkiaKit) => drawCodeCard(kit, { name, link, hint: t.codeHint }),
    [name, link, t],
  );
  const card = useCardFile('storefront.png', draw);
  const { file, aspectRatio = 1 } = card.value ?? {};
  const invitation = t.invitation(name, link);

  const code = card.failed ? (
    <ErrorState message={t.codeFailed} onRetry={card.retry} />
  ) : (
    <Picture uri={file?.uri} label={t.code} style={{ aspectRatio }} />
  );
  return (
    <Screen
      title={t.title}
      footer={way === 'code' ? <ImageButtons file={file} /> : <TextButtons text={invitation} />}
    >
      <Segmented
        label={sharing.shareAs}
        options={WAYS.map((value) => ({ value, label: t.ways[value] }))}
        value={way}
        onChange={setWay}
      />
      <Card>{way === 'code' ? code : <Text selectable>{invitation}</Text>}</Card>
      <Controls link={link} onClosed={onClosed} />
    </Screen>
  );
}

const Controls = observer(function Controls({ link, onClosed }: OpenStorefrontProps): ReactNode {
  const t = useStrings(storefrontStrings);
  const { links } = usePorts();
  const confirm = useConfirm();
  const close = useAction('closeStorefront', { onDone: onClosed });
  const items = useStore(SelectionStore).items ?? [];
  const shown = items.filter(canForward);
  const leftOut = items.length - shown.length;
  const unpriced = shown.filter(
    ({ product, markup }) => publicPrice(product.price, markup) === null,
  );

  async function switchOff(): Promise<void> {
    const question = {
      title: t.switchOffTitle,
      message: t.switchOffMessage,
      confirmLabel: t.switchOff,
    };
    if (await confirm(question)) await close.run({});
  }

  return (
    <>
      {unpriced.length > 0 && <Banner message={t.unpriced(unpriced.length)} />}
      <Card rows>
        <ListRow
          icon={Store}
          title={t.shown(shown.length)}
          subtitle={leftOut > 0 ? t.leftOut(leftOut) : undefined}
        />
        <Divider />
        <ListRow icon={Eye} title={t.view} onPress={() => links.open(link)} />
        <Divider />
        <ListRow
          danger
          icon={Power}
          title={t.switchOff}
          disabled={close.busy}
          onPress={switchOff}
        />
      </Card>
    </>
  );
});
