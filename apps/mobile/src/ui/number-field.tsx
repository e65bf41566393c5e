import { formatAmount, formatPercent, parsePercent, parseYuan } from '@huoyuan/domain/money';
import { type ReactNode, useState } from 'react';
import { TextField, type TextFieldProps } from './text-field';

/** A whole number in either width of digits. Null when it is none. */
export function parseCount(typed: string): number | null {
  const digits = typed.normalize('NFKC').trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

const units = {
  /** Held in cents. */
  yuan: { parse: parseYuan, format: formatAmount, look: { prefix: '¥', inputMode: 'decimal' } },
  /** Held in basis points. */
  percent: {
    parse: parsePercent,
    format: formatPercent,
    look: { suffix: '%', inputMode: 'decimal' },
  },
  count: { parse: parseCount, format: String, look: { inputMode: 'numeric' } },
} as const;

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  unit: keyof typeof units;
  /** Null while the field is empty, and NaN while its text is no number, which no schema takes. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A number typed as text. No float is involved, and "29." stays as typed. */
export function NumberField({ unit, value, onChange, ...field }: NumberFieldProps): ReactNode {
  const { parse, format, look } = units[unit];
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? null : (parse(text) ?? NaN));
  const formatted = value === null || Number.isNaN(value) ? '' : format(value);

  return (
    <TextField
      {...look}
      {...field}
      value={Object.is(read(typed), value) ? typed : formatted}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
