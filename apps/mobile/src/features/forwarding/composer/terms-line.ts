import { type Cents, formatYuan } from '@huoyuan/domain/money';
import { forwardingStrings } from '../strings';

type Words = (typeof forwardingStrings)['en'];

interface Terms {
  price: Cents;
  pricesDiffer: boolean;
  freeShipping: boolean;
}

/** The price and the shipping, as a prefilled caption states them. */
export function termsLine({ price, pricesDiffer, freeShipping }: Terms, t: Words): string {
  const amount = formatYuan(price);
  const shipping = freeShipping ? t.freeShipping : t.mostlyFreeShipping;
  return `${pricesDiffer ? t.from(amount) : amount} ${shipping}`;
}

/** Whether a caption holds the line of other terms, or promises free shipping that some lack. */
export function mayStateOtherTerms(caption: string, today: Terms): boolean {
  const languages = Object.values(forwardingStrings);
  const lines = [true, false]
    .flatMap((pricesDiffer) =>
      [true, false].map((freeShipping) => ({ ...today, pricesDiffer, freeShipping })),
    )
    .flatMap((terms) => languages.map((t) => termsLine(terms, t)));
  // The longest, since a line with "from" or an exception contains the one without.
  const [stated] = lines
    .filter((line) => caption.includes(line))
    .sort((a, b) => b.length - a.length);
  if (stated) return languages.every((t) => stated !== termsLine(today, t));

  const words = caption.toLowerCase();
  return !today.freeShipping && languages.some((t) => words.includes(t.freeShipping.toLowerCase()));
}
