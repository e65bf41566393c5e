import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { useToast } from '../../../ui/overlays';
import { Text } from '../../../ui/text';
import { liveStrings } from '../strings';
import { type Pin, PinSummary } from './pin';
import { PinPicker } from './pin-picker';
import { goLiveStrings } from './strings';

interface PinsCardProps {
  pins: Pin[];
  onChange: (pins: Pin[]) => unknown;
}

export function PinsCard({ pins, onChange }: PinsCardProps): ReactNode {
  const t = useStrings(goLiveStrings);
  const { pinnedProducts } = useStrings(liveStrings);
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  const without = (pin: Pin): Pin[] => pins.filter((other) => other !== pin);

  function unpin(pin: Pin): void {
    onChange(without(pin));
    toast(t.unpinned, { undo: () => onChange(pins) });
  }

  return (
    <Card title={pinnedProducts}>
      <Text variant="caption" color="muted">
        {t.pinHint}
      </Text>
      {pins.map((pin, index) => (
        <Row key={pin.id} gap="none">
          <PinSummary pin={pin} />
          {index > 0 && (
            <IconButton
              icon={ArrowUpToLine}
              variant="soft"
              label={t.showFirst(pin.title)}
              onPress={() => onChange([pin, ...without(pin)])}
            />
          )}
          <IconButton
            icon={X}
            variant="muted"
            label={t.unpin(pin.title)}
            onPress={() => unpin(pin)}
          />
        </Row>
      ))}
      <Button variant="neutral" icon={Plus} label={t.pin} onPress={() => setPicking(true)} />
      {picking && <PinPicker pins={pins} onPick={onChange} onClose={() => setPicking(false)} />}
    </Card>
  );
}
