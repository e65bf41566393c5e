import type { Group } from '@huoyuan/contract/endpoints/groups';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius, TOUCH } from '../../ui/theme';
import { groupStrings } from './strings';

const FREE_SEATS_DRAWN = 4;

export function Members({ group: { members, targetSize, state } }: { group: Group }): ReactNode {
  const t = useStrings(groupStrings);
  const freeSeats = state === 'open' ? Math.min(targetSize - members.length, FREE_SEATS_DRAWN) : 0;
  const seats = [...members, ...Array<null>(freeSeats).fill(null)];
  return (
    <Card title={t.joined(members.length, targetSize)}>
      <Row wrap role="list" aria-label={t.members}>
        {seats.map((name, index) => (
          <Seat key={index} name={name} />
        ))}
      </Row>
    </Card>
  );
}

function Seat({ name }: { name: string | null }): ReactNode {
  const t = useStrings(groupStrings);
  return (
    <Column role="listitem" gap="xs" align="center" style={styles.seat}>
      <View aria-hidden style={[styles.face, name ? styles.taken : styles.free]}>
        {name ? (
          <Text bold color="redDeep">
            {[...name][0]}
          </Text>
        ) : (
          <Icon icon={Plus} color="muted" />
        )}
      </View>
      <Text variant="caption" color={name ? 'text' : 'muted'} numberOfLines={1}>
        {name ?? t.freePlace}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  seat: { width: 60 },
  face: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  taken: { backgroundColor: colors.redSoft },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
});
