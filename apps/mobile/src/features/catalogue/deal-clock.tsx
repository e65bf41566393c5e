import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/use-online';
import { formatCountdown } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { useTimeLeft } from '../../ui/use-time-left';
import { catalogueStrings } from './strings';

interface DealClockProps {
  endsAt: string;
  /** The server's time in the same reply. */
  now: string;
  onEnd: () => unknown;
}

export function DealClock({ endsAt, now, onEnd }: DealClockProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const online = useOnline();
  const left = useTimeLeft(endsAt, now);
  const ended = left === 0;

  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (ended && online) end();
  }, [ended, online]);

  return (
    <Row style={styles.clock}>
      <Icon icon={Zap} size={17} color="redDeep" />
      <Text color="redDeep" bold grow>
        {t.dealsToday}
      </Text>
      {/* A reply kept on the phone may be days old, and its time left with it. */}
      {online && (
        <Text variant="caption" color="redDeep" bold style={styles.digits}>
          {t.endsIn(formatCountdown(left))}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.redSoft,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
