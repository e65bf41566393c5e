import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import type { Tone } from '../../ui/theme';
import { liveStrings } from './strings';

interface OnAirBadgesProps {
  counts: { viewers: number; likes: number };
  tone?: Tone;
}

export function OnAirBadges({ counts, tone }: OnAirBadgesProps): ReactNode {
  const t = useStrings(liveStrings);
  return (
    <Row gap="xs" wrap>
      <Badge tone="solid" icon={Radio} label={t.onAir} />
      <Badge tone={tone} icon={Eye} label={t.viewers(counts.viewers)} />
      <Badge tone={tone} icon={Heart} label={t.likes(counts.likes)} />
    </Row>
  );
}
