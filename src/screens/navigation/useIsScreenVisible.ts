import { createContext, useContext } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** Unlike `useIsFocused`, this stays true for a screen that shows behind a sheet. */
export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}
