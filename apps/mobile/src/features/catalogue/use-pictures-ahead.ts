import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { noop } from '@tanstack/react-query';
import { useRef } from 'react';
import { Image } from 'react-native';
import type { Span } from '../../data/pager';
import { usePorts } from '../../data/ports';

/** Counted from the last product in sight. The list has drawn those before the first. */
const AHEAD: Span = { first: 3, last: 8 };

/** Gives a function that, told which products are in sight, loads the pictures that come next. */
export function usePicturesAhead(products: ProductCard[] = []): (inSight: Span) => void {
  const { backend } = usePorts();
  const asked = useRef<string[]>([]);

  return ({ last }) => {
    const next = products
      .slice(last + AHEAD.first, last + AHEAD.last + 1)
      .map(({ thumbnailPath }) => backend.url(thumbnailPath));
    for (const uri of next.filter((each) => !asked.current.includes(each))) {
      // After a failure, its tile tries for itself.
      Image.prefetch(uri).catch(noop);
    }
    asked.current = next;
  };
}
