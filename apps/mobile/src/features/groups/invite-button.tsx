import type { Group } from '@huoyuan/contract/endpoints/groups';
import { formatYuan } from '@huoyuan/domain/money';
import { type ReactNode, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/overlays';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { groupStrings } from './strings';

export function InviteButton({ group, isMain }: { group: Group; isMain: boolean }): ReactNode {
  const t = useStrings(groupStrings);
  const { clipboard, share } = usePorts();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const price = formatYuan(group.groupPrice);
  const invitation = t.invitation(group.title, price, group.inviteUrl);

  async function copy(): Promise<void> {
    await clipboard.write(invitation);
    setOpen(false);
    toast(t.copied);
  }

  async function send(): Promise<void> {
    if ((await share.text(invitation)) === 'handedOver') setOpen(false);
  }

  const footer = (
    <Row>
      <Button grow variant="soft" label={t.copyLink} onPress={copy} />
      <Button grow label={t.share} onPress={send} />
    </Row>
  );

  return (
    <>
      <Button
        grow
        variant={isMain ? 'primary' : 'soft'}
        label={t.invite}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t.invite} visible={isOpen} onClose={() => setOpen(false)} footer={footer}>
        <Banner message={t.inviteWarning(price)} />
        <Text color="muted">{invitation}</Text>
      </Sheet>
    </>
  );
}
