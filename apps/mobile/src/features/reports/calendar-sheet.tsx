import { addDays, isWithin, monthOf, type Period } from '@huoyuan/domain/periods';
import { formatBeijing } from '@huoyuan/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { colors, radius, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { reportsStrings } from './strings';

interface CalendarSheetProps {
  /** A day of the month to open on. */
  around: string;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** Always six weeks from a Monday, so that the arrows stay put from month to month. */
function pageOf(month: Period): string[] {
  const daysSinceMonday = (Number(formatBeijing(month.from, 'd')) + 6) % 7;
  return Array.from({ length: 6 * 7 }, (_, index) => addDays(month.from, index - daysSinceMonday));
}

/** Takes a period in two taps, in either order. */
export function CalendarSheet({ around, onChoose, onClose }: CalendarSheetProps): ReactNode {
  const t = useStrings(reportsStrings);
  const language = useLanguage();
  const [month, setMonth] = useState(() => monthOf(around));
  const [first, setFirst] = useState<string>();

  function tap(day: string): void {
    if (first === undefined) setFirst(day);
    else onChoose(first <= day ? { from: first, to: day } : { from: day, to: first });
  }

  return (
    <Sheet title={first ? t.lastDay : t.firstDay} onClose={onClose}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t.previousMonth}
          onPress={() => setMonth(monthOf(addDays(month.from, -1)))}
        />
        <Text grow center bold>
          {formatBeijing(month.from, t.monthFormat)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t.nextMonth}
          onPress={() => setMonth(monthOf(addDays(month.to, 1)))}
        />
      </Row>
      <Row wrap gap="none">
        {t.weekdays.map((name) => (
          <Text key={name} center variant="caption" color="muted" style={styles.column}>
            {name}
          </Text>
        ))}
        {pageOf(month).map((day) =>
          isWithin(day, month) ? (
            <Touchable
              key={day}
              aria-label={formatDate(day, language)}
              style={[styles.column, styles.day, day === first && styles.chosen]}
              onPress={() => tap(day)}
            >
              <Text color={day === first ? 'white' : 'text'}>{formatBeijing(day, 'D')}</Text>
            </Touchable>
          ) : (
            <View key={day} style={[styles.column, styles.day]} />
          ),
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%' },
  day: { height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  chosen: { borderRadius: radius.md, backgroundColor: colors.red },
});
