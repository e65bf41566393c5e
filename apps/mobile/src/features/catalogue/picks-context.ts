import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { createContext } from 'react';
import type { Picks } from '../../data/use-picks';

/** The products ticked on a screen. They stay ticked from one feed or search to the next. */
export const PicksContext = createContext<Picks<ProductCard> | null>(null);

/** Tells the screen what the list in view has loaded, so that one tap can tick it all. */
export const SetListedContext = createContext<((listed?: ProductCard[]) => void) | null>(null);
