import type { Output } from '@huoyuan/contract/calls';
import { sumBy, unique } from '@huoyuan/domain/collections';
import { formatYuan } from '@huoyuan/domain/money';
import { isWithin, type Period, splitPeriod } from '@huoyuan/domain/periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { reportsStrings } from './strings';

/** A month has a bar for each day. In a longer period, a bar stands for several. */
const MAX_BARS = 31;
const CHART_HEIGHT = 104;
const EMPTY_BAR_HEIGHT = 2;

/** Bars of her margin, one of which is read out. The arrows serve where bars are too thin to tap. */
export function EarningsChart({
  period,
  days,
}: Pick<Output<'getEarnings'>, 'period' | 'days'>): ReactNode {
  const t = useStrings(reportsStrings);
  const language = useLanguage();
  const nameOf = ({ from, to }: Period): string =>
    unique([from, to])
      .map((day) => formatDate(day, language))
      .join(' – ');
  const bars = splitPeriod(period, MAX_BARS).map((part) => {
    const margin = sumBy(days, (each) => (isWithin(each.day, part) ? each.margin : 0));
    return { key: part.from, margin, reading: `${nameOf(part)} · ${formatYuan(margin)}` };
  });
  const margins = bars.map(({ margin }) => margin);
  const best = Math.max(...margins);
  const [chosen, setChosen] = useState(margins.indexOf(best));

  return (
    <Card title={t.byDay}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t.earlier}
          disabled={chosen === 0}
          onPress={() => setChosen(chosen - 1)}
        />
        <Text grow center bold color="green" aria-live="polite">
          {bars[chosen]?.reading}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t.later}
          disabled={chosen === bars.length - 1}
          onPress={() => setChosen(chosen + 1)}
        />
      </Row>
      <Row gap="none">
        {bars.map(({ key, margin, reading }, index) => (
          <Touchable
            key={key}
            aria-label={reading}
            style={styles.slot}
            onPress={() => setChosen(index)}
          >
            <View
              style={[
                styles.bar,
                margin > 0 && { height: (margin / best) * CHART_HEIGHT },
                index !== chosen && styles.quiet,
              ]}
            />
          </Touchable>
        ))}
      </Row>
      <Row justify="space-between">
        {unique([period.from, period.to]).map((day) => (
          <Text key={day} variant="micro" color="muted">
            {formatDate(day, language)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '64%',
    maxWidth: 32,
    minHeight: EMPTY_BAR_HEIGHT,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.green,
  },
  quiet: { opacity: 0.45 },
});
