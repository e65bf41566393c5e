import type { Group } from '@huoyuan/contract/endpoints/groups';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { checkoutStrings } from '../checkout/strings';
import { GroupCard } from './group-card';
import { groupStrings } from './strings';

interface UnpaidPlaceProps {
  title: string;
  group: Group;
  onPay: () => void;
}

/** Stands in for the form when she already holds a place, as after a reply that was lost. */
export function UnpaidPlace({ title, group, onPay }: UnpaidPlaceProps): ReactNode {
  return (
    <Screen title={title} footer={<UnpaidFooter group={group} onPay={onPay} />}>
      <GroupCard group={group} />
    </Screen>
  );
}

export function UnpaidFooter({ group, onPay }: Omit<UnpaidPlaceProps, 'title'>): ReactNode {
  const t = useStrings(groupStrings);
  const { payNow } = useStrings(checkoutStrings);
  return (
    <>
      <Banner message={t.unpaid(group.myPlace?.recipientName ?? '')} />
      <Button label={payNow} onPress={onPay} />
    </>
  );
}
