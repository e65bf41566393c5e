import type { Group } from '@huoyuan/contract/endpoints/groups';
import { DAY } from '@huoyuan/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { formatCountdown, formatDuration } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useTimeLeft } from '../../ui/use-time-left';
import { groupStrings } from './strings';

const COLORS = { open: 'red', succeeded: 'green', failed: 'muted' } as const;

/** How full a group is, and how long it has left or how it ended. */
export function GroupProgress({ group }: { group: Group }): ReactNode {
  const t = useStrings(groupStrings);
  const { state, members, targetSize } = group;
  return (
    <>
      <Row justify="space-between" wrap>
        <Text bold color={COLORS[state]}>
          {state === 'open' ? t.placesLeft(targetSize - members.length) : t.states[state]}
        </Text>
        {state === 'open' && <Countdown group={group} />}
      </Row>
      <ProgressBar
        label={t.joined(members.length, targetSize)}
        value={members.length / targetSize}
        color={COLORS[state]}
      />
    </>
  );
}

function Countdown({ group }: { group: Group }): ReactNode {
  const t = useStrings(groupStrings);
  const language = useLanguage();
  const timeLeft = useTimeLeft(group.expiresAt, group.now);
  const time = timeLeft > DAY ? formatDuration(timeLeft, language) : formatCountdown(timeLeft);
  return <Badge icon={Clock} label={t.endsIn(time)} />;
}
