import { useCallback } from 'react';

import { useRootNavigation, type TabParamList } from './routes';

/** Returns `openTab`, which closes every sheet and root screen and shows the tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useRootNavigation();
  return useCallback((tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true }), [navigation]);
}
