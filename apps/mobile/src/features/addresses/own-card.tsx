import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Switch } from '../../ui/switch';
import { addressStrings } from './strings';

interface OwnCardProps {
  isOwn: boolean;
  onChange: (isOwn: boolean) => void;
}

/** Lets her mark an address as her own, so that orders to it earn no margin. */
export function OwnCard({ isOwn, onChange }: OwnCardProps): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <Card>
      <Switch label={t.own} hint={t.ownHint} value={isOwn} onChange={onChange} />
    </Card>
  );
}
