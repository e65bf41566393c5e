/** An amount of CNY, as a whole number of cents. Floats never hold money. */
export type Cents = number;

/** A percentage, as a whole number of hundredths of a percent: 20% is 2000. */
export type BasisPoints = number;

/** ¥1,000,000. With the limits on quantity, every sum stays an exact integer. */
export const MAX_PRICE: Cents = 100_000_000;

const WHOLE: BasisPoints = 10_000;

/** A share of a non-negative amount, rounded half up. */
export function percentOf(amount: Cents, rate: BasisPoints): Cents {
  return Math.floor((amount * rate + WHOLE / 2) / WHOLE);
}

/** "59.00": always two decimals, as providers and spreadsheets want. */
export function toDecimal(hundredths: Cents): string {
  const size = Math.abs(hundredths);
  const fraction = String(size % 100).padStart(2, '0');
  return `${hundredths < 0 ? '-' : ''}${Math.floor(size / 100)}.${fraction}`;
}

/** "59" or "45.50": decimals only where there are cents, as shops write prices. */
export function formatAmount(amount: Cents): string {
  return toDecimal(amount).replace(/\.00$/, '');
}

/** "¥59", "¥45.50" or "-¥3". */
export function formatYuan(amount: Cents): string {
  return `${amount < 0 ? '-' : ''}¥${formatAmount(Math.abs(amount))}`;
}

/** "20" or "12.5", without the percent sign. */
export function formatPercent(rate: BasisPoints): string {
  return toDecimal(rate).replace(/\.?0{1,2}$/, '');
}

/** A comma counts only between thousands: "12,5" could mean 12.5 or 125. */
const TYPED_NUMBER = /^(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2})?(?:\.(\d{0,2}))?$/;

function parseHundredths(typed: string, units: RegExp): number | null {
  // A Chinese keyboard types full-width digits, and 。 for the point.
  const bare = typed.normalize('NFKC').replace('。', '.').trim().replace(units, '').trim();
  const [, whole = '', fraction = ''] = TYPED_NUMBER.exec(bare) ?? [];
  if (whole === '' && fraction === '') return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

/** Reads a typed price such as "29.9", "¥1,299" or "３０元". Null when it is no price. */
export function parseYuan(typed: string): Cents | null {
  return parseHundredths(typed, /^¥|元$/g);
}

/** Reads a typed percentage such as "20" or "12.5%". Null when it is none. */
export function parsePercent(typed: string): BasisPoints | null {
  return parseHundredths(typed, /%$/);
}
