import type { Group } from '@huoyuan/contract/endpoints/groups';
import { formatYuan } from '@huoyuan/domain/money';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextButtons } from '../sharing/share-buttons';
import { groupStrings } from './strings';

export function InviteButton({ group, isMain }: { group: Group; isMain: boolean }): ReactNode {
  const t = useStrings(groupStrings);
  const [isOpen, setOpen] = useState(false);
  const isAllowed = group.actions.invite === 'allowed';
  const price = formatYuan(group.groupPrice);
  const invitation = t.invitation(group.title, price, group.inviteUrl);

  return (
    <>
      <Button
        grow
        variant={isMain ? 'primary' : 'soft'}
        label={t.invite}
        disabled={!isAllowed}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t.invite}
        visible={isOpen && isAllowed}
        onClose={() => setOpen(false)}
        footer={<TextButtons text={invitation} />}
      >
        <Banner message={t.inviteWarning(price)} />
        <Text selectable color="muted">
          {invitation}
        </Text>
      </Sheet>
    </>
  );
}
