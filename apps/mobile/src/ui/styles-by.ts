import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each entry of a table. One made at each render would be worked out anew each time. */
export function stylesBy<Name extends string, Value, Style extends TextStyle>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(table).map(
    ([name, value]) => [name, styleOf(value)] as const,
  );
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}
