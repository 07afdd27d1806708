import { useEffect } from 'react';

import { useServices } from '../../services/store/hooks';
import { useOpenTab } from '../navigation/useOpenTab';

/** Opens the Timer tab when the user taps one of the app's notifications. */
export function useAlertPressNavigation(): void {
  const { alerts } = useServices();
  const openTab = useOpenTab();
  useEffect(() => alerts.subscribeToPresses(() => openTab('TimerTab')), [alerts, openTab]);
}
