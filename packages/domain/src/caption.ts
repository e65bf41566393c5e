import { type Cents, formatYuan, parseYuan } from './money';

/** A caption in her own words, and her price at the time. */
export interface WrittenCaption {
  text: string;
  price: Cents;
}

const YUAN_AMOUNT = /[¥￥]\d+(?:[.,]\d+)*/g;

/** Brings her price up to date in a caption, and leaves every other word and amount alone. */
export function repriceCaption(written: WrittenCaption, price: Cents): string {
  if (written.price === price) return written.text;
  return written.text.replace(YUAN_AMOUNT, (amount) =>
    parseYuan(amount) === written.price ? formatYuan(price) : amount,
  );
}

/** Whether her price has changed under a caption that spells it in some way of her own. */
export function mayNameOldPrice(written: WrittenCaption, price: Cents): boolean {
  return written.price !== price && repriceCaption(written, price) === written.text;
}
