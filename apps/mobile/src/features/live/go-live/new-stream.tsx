import type { OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import { idsOf } from '@huoyuan/domain/collections';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useOnline } from '../../../data/use-online';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { HeaderButtons } from '../../inbox/header-buttons';
import { liveStrings } from '../strings';
import type { Pin } from './pin';
import { PinList } from './pin-list';
import { goLiveStrings } from './strings';
import { TitleField, useTitleForm } from './title-field';

/** Sets up a stream, starting from the title and products of the last. */
export function NewStream({ last }: { last: OwnLiveSession | null }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { pinnedProducts } = useStrings(liveStrings);
  const online = useOnline();
  const form = useTitleForm(last?.title ?? '');
  const [pins, setPins] = useState<Pin[]>(last?.pinnedProducts ?? []);
  const create = useAction('createLiveSession', {
    // The refresh that follows shows the stream that is already open.
    refusals: { shopSuspended: t.shopSuspended, alreadyOpen: null },
  });
  const submit = form.handleSubmit(({ title }) =>
    create.run({ title, pinnedProductIds: idsOf(pins) }),
  );

  return (
    <Screen
      title={t.goLive}
      action={<HeaderButtons />}
      footer={<Button label={t.getKey} busy={create.busy} disabled={!online} onPress={submit} />}
    >
      {last?.endedBy && last.startedAt !== null && (
        <Banner
          tone={last.endedBy === 'host' ? 'green' : 'amber'}
          message={t.endedBy[last.endedBy]}
        />
      )}
      <Card>
        <TitleField form={form} />
      </Card>
      <Card title={pinnedProducts}>
        <PinList pins={pins} onChange={setPins} />
      </Card>
      <Text variant="caption" color="muted" center>
        {t.howItWorks}
      </Text>
    </Screen>
  );
}
