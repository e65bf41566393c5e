import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useToast } from '../../../ui/overlays';
import { Text } from '../../../ui/text';
import { type Pin, PinSummary } from './pin';
import { PinPicker } from './pin-picker';
import { goLiveStrings } from './strings';

interface PinListProps {
  pins: Pin[];
  onChange: (pins: Pin[]) => unknown;
}

export function PinList({ pins, onChange }: PinListProps): ReactNode {
  const t = useStrings(goLiveStrings);
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  const without = (pin: Pin): Pin[] => pins.filter((other) => other !== pin);

  function unpin(pin: Pin): void {
    onChange(without(pin));
    toast(t.unpinned, { undo: () => onChange(pins) });
  }

  return (
    <Column>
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
    </Column>
  );
}
