import { createContext, useEffect, useMemo } from 'react';
import { useProvided } from '../data/use-provided';
import type { Destination, Navigator } from './navigator';

export interface Navigation {
  /** Opens a screen over this one. A tab's route closes the stack and switches to that tab. */
  navigate: (...to: Destination) => void;
  /** What the back button does: it asks first if there is unsaved text. */
  goBack: () => void;
  /** Closes this screen without asking, because its work is saved. */
  finish: () => void;
  /** Finishes this screen and opens another. */
  replace: (...to: Destination) => void;
  /** Lets a late reply ask whether she has gone back from this screen meanwhile. */
  isOpen: () => boolean;
}

export const PlaceContext = createContext<{ navigator: Navigator; key: number } | null>(null);

export function useNavigation(): Navigation {
  const { navigator, key } = useProvided(PlaceContext);
  return useMemo(
    () => ({
      navigate: (...to) => navigator.navigate(...to),
      goBack: () => navigator.goBack(),
      // By key, so that a reply which comes after she has left closes no other screen.
      finish: () => navigator.close(key),
      replace(...to) {
        navigator.close(key);
        navigator.navigate(...to);
      },
      isOpen: () => [...navigator.tabs, ...navigator.stack].some((entry) => entry.key === key),
    }),
    [navigator, key],
  );
}

/** While `unsaved` is true, leaving this screen asks first. */
export function useLeaveGuard(unsaved: boolean): void {
  const { navigator, key } = useProvided(PlaceContext);
  useEffect(() => (unsaved ? navigator.guard(key) : undefined), [navigator, key, unsaved]);
}
