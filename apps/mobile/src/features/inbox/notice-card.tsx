import type { Notice } from '@huoyuan/contract/endpoints/inbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius, tones } from '../../ui/theme';
import { type Press, Touchable } from '../../ui/touchable';
import { inboxStrings } from './strings';
import { subjects } from './subjects';

const TONES = { task: tones.red, good: tones.green, bad: tones.amber };

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress: Press }): ReactNode {
  const t = useStrings(inboxStrings);
  const language = useLanguage();
  const { first, count, isRead } = notice;
  const { ink, ground } = TONES[notice.mood];
  const title = notice.title[language];
  const about = count > 1 ? t.andMore(first.label, count) : first.label;
  const time = formatDateTime(notice.time, language);

  return (
    <Touchable
      aria-label={[!isRead && t.unread, title, about, time].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card>
        <Row gap="md">
          <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
            <Icon icon={subjects[notice.subject].icon} color={ink} />
            {!isRead && <View style={styles.dot} />}
          </View>
          <Column grow gap="none">
            <Row align="baseline">
              <Text grow bold={!isRead}>
                {title}
              </Text>
              <Text variant="caption" color="muted">
                {time}
              </Text>
            </Row>
            <Row>
              <Text grow variant="caption" color="muted" numberOfLines={2}>
                {first.label}
              </Text>
              {count > 1 && <Badge small label={`+${count - 1}`} />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 10, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.red,
  },
});
