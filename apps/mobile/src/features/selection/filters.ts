import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { canForward, changeOf } from '@huoyuan/domain/selection';

export const filterNames = ['all', 'changed', 'unsent'] as const;

export interface Narrowing {
  keyword: string;
  filter: (typeof filterNames)[number];
}

export const EVERYTHING: Narrowing = { keyword: '', filter: 'all' };

const FILTERS: Record<Narrowing['filter'], (item: SelectionItem) => boolean> = {
  all: () => true,
  changed: (item) => changeOf(item) !== null,
  unsent: (item) => item.lastForward === null && canForward(item),
};

function folded(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** The items that pass the filter and have every word in her title or the supplier's. */
export function narrow(items: SelectionItem[], { keyword, filter }: Narrowing): SelectionItem[] {
  const words = folded(keyword).match(/\S+/g) ?? [];
  return items
    .filter(FILTERS[filter])
    .filter(({ customTitle, product }) =>
      words.every((word) => folded(`${customTitle ?? ''} ${product.title}`).includes(word)),
    );
}
