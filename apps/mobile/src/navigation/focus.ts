import { createContext, use } from 'react';

export const FocusContext = createContext(true);

/** Whether the caller's screen is in view. Covered screens and other tabs stay mounted. */
export function useIsFocused(): boolean {
  return use(FocusContext);
}
