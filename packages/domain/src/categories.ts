export const CATEGORIES = [
  'women',
  'men',
  'kids',
  'shoes',
  'bags',
  'accessories',
  'beauty',
  'home',
  'food',
  'digital',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];
