import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useToast } from '../../components/ToastProvider';
import { setAlertStatus } from '../../services/alerts/alertsSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../services/store/hooks';

/** Without upcoming alerts, the only problem worth showing is an old alert that could not be removed. */
export function AlertProblemBanner({
  hasUpcomingAlerts,
}: {
  hasUpcomingAlerts: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { alerts, links } = useServices();
  const status = useAppSelector((state) => state.alerts.status);
  const showSettingsError = (): void => showToast({ message: 'Could not open the system settings.' });

  if (status === 'failed') {
    return (
      <Banner
        tone={hasUpcomingAlerts ? 'error' : 'warning'}
        icon="bell-alert"
        title={hasUpcomingAlerts ? 'Alerts could not be set' : 'Old alerts may still sound'}
        message={hasUpcomingAlerts ? 'Keep this screen open.' : 'They could not be removed.'}
        action={{ label: 'Retry', onPress: () => dispatch(setAlertStatus('pending')) }}
      />
    );
  }
  if (status === 'denied' && hasUpcomingAlerts) {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title="Alerts off — enable in system settings"
        action={{ label: 'Enable', onPress: () => links.openAppSettings().catch(showSettingsError) }}
      />
    );
  }
  if (status === 'inexact' && hasUpcomingAlerts) {
    return (
      <Banner
        tone="warning"
        icon="bell-alert"
        title="Alerts may be late"
        message="Exact alarms are not allowed."
        action={{ label: 'Allow', onPress: () => alerts.openExactAlarmSettings().catch(showSettingsError) }}
      />
    );
  }
  return null;
}
