import { useEffect, useRef } from 'react';

import { useRootNavigation } from '../navigation/routes';
import { useOpenTab } from '../navigation/useOpenTab';

/** Opens the HOT tab when a purchase, a restore or an approval unlocks the season on the focused screen. */
export function useOpenHoldoverOnUnlock(isUnlocked: boolean): void {
  const navigation = useRootNavigation();
  const openTab = useOpenTab();
  const wasUnlockedRef = useRef(isUnlocked);

  useEffect(() => {
    if (isUnlocked && !wasUnlockedRef.current && navigation.isFocused()) openTab('HoldoverTab');
    wasUnlockedRef.current = isUnlocked;
  }, [isUnlocked, navigation, openTab]);
}
