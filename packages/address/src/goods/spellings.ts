// Customers shorten and respell the merchant's words for a variant.
const DIGITS = '零一二三四五六七八九十';
const MEASURES = [
  ['ml', '毫升'],
  ['l', '升'],
  ['g', '克'],
  ['kg', '公斤'],
  ['斤'],
  ['cm', '厘米'],
  ['m', '米'],
];
/** 大码 is left out, since it also means any outsize. */
const SPOKEN_SIZES = new Map(Object.entries({ s: '小', m: '中', xl: '加大' }));

/** 十斤 for 10斤, 一米八 for 1.8米, and 500毫升 or just 500 for 500ml. */
function ofMeasure(stem: string): string[] {
  const [, written = '', unit = ''] = /^([\d.]+)(\D+)$/.exec(stem) ?? [];
  const units = MEASURES.find((names) => names.includes(unit)) ?? [];
  const amount = String(Number(written));
  const [whole = '', tenths = ''] = amount.split('.').map((part) => DIGITS[Number(part)] ?? part);
  const spellings = units.flatMap((name) => [
    amount + name,
    whole.replace('二', '两') + name + tenths,
  ]);
  // A small whole number alone is a count.
  return units.length > 0 && written.length > 2 ? [...spellings, written] : spellings;
}

/** Each shape of a value, and what stands for it. */
const SHORTENINGS: readonly [RegExp, string][] = [
  [/^(\d{2,3})$/, '$1cm'],
  [/^(\d\d)[-/](\d\d)$/, '$1 $2 $1/$2 $1-$2'],
  [/^#?(\d{2,3})[#号]? ?([^ -~]{2,})$/, '$1 $1号色 $2 $2色'],
  [/^([^ -~]{2,}?)口?[味款版型]$/, '$1'],
  [/^([大中小厚薄长短])[^ -~]$/, '$1的'],
];

/** The other ways to write a variant's stem. */
export function otherSpellings(stem: string): string[] {
  const measured = ofMeasure(stem);
  if (measured.length > 0) return measured;
  return SHORTENINGS.flatMap(([shape, short]) =>
    shape.test(stem) ? stem.replace(shape, short).split(' ') : [],
  );
}

/** Whether what a customer wrote can mean this stem. 蓝 stands for any shade of blue, but L never for XL. */
export function standsFor(written: string, stem: string, dimension: string): boolean {
  if (dimension === 'colour' && stem.replace('咖啡', '咖').endsWith(written)) return true;
  return SPOKEN_SIZES.get(stem) === written || otherSpellings(stem).includes(written);
}
