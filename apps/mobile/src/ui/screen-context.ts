import { createContext, type ReactNode } from 'react';

/** What the navigation stack tells a screen about its place. */
export interface ScreenPlace {
  /** Absent on a screen with nothing beneath it. */
  goBack?: () => void;
  /** Shown under the header: the offline banner. */
  banner?: ReactNode;
  /** The tab bar then keeps clear of the home bar, so the screen does not. */
  aboveTabBar?: boolean;
}

export const ScreenContext = createContext<ScreenPlace>({});
