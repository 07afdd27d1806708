import { useEffect } from 'react';

import { subscribeIfAvailable } from '../../services/async/subscribeIfAvailable';
import { useServices } from '../../services/store/hooks';
import { useOpenTab } from '../navigation/useOpenTab';

/** Opens the Timer tab when the user taps one of the app's notifications. */
export function useAlertPressNavigation(): void {
  const { alerts } = useServices();
  const openTab = useOpenTab();
  useEffect(
    () => subscribeIfAvailable(() => alerts.subscribeToPresses(() => openTab('TimerTab'))),
    [alerts, openTab],
  );
}
