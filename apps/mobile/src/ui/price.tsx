import { type Cents, formatAmount, formatYuan } from '@huoyuan/domain/money';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { useStrings } from '../i18n/strings';
import { Tag } from './badge';
import { kitStrings } from './strings';
import { Text } from './text';
import type { Color } from './theme';

const sizes = {
  small: { figure: 'heading', sign: 'micro' },
  medium: { figure: 'title', sign: 'caption' },
  large: { figure: 'display', sign: 'heading' },
} as const;

/** It stays as it is when a list reuses a row for another amount. */
const Sign = memo(Text);

interface PriceProps {
  amount: Cents;
  size?: keyof typeof sizes;
  /** The lowest of several prices. */
  from?: boolean;
  color?: Color;
}

/** A price as shops set it: a small sign before a large figure. */
export function Price({ amount, size = 'medium', from, color = 'red' }: PriceProps): ReactNode {
  const { priceFrom } = useStrings(kitStrings);
  const { figure, sign } = sizes[size];
  const note = (words: string): ReactNode =>
    from &&
    words !== '' && (
      <Text variant="micro" color={color}>
        {words}
      </Text>
    );
  return (
    <Text variant={figure} color={color} style={styles.price}>
      {note(priceFrom.before)}
      <Sign variant={sign} color={color} bold>
        {amount < 0 ? '-¥' : '¥'}
      </Sign>
      {formatAmount(Math.abs(amount))}
      {note(priceFrom.after)}
    </Text>
  );
}

export function OriginalPrice({ amount }: { amount: Cents }): ReactNode {
  return (
    <Text variant="caption" color="muted" style={styles.struck}>
      {formatYuan(amount)}
    </Text>
  );
}

/** What the reseller earns. */
export function Earn({
  amount,
  style,
}: {
  amount: Cents;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  const t = useStrings(kitStrings);
  return <Tag tone="green" label={t.earn(formatYuan(amount))} style={style} />;
}

const styles = StyleSheet.create({
  price: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
