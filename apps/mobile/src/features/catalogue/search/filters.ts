import type { Input } from '@huoyuan/contract/calls';

export type Filters = Omit<Input<'searchProducts'>, 'keyword' | 'cursor'>;

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}
