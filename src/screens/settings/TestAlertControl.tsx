import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import {
  sendTestAlert,
  TEST_ALERT_DELAY_SECONDS,
  type TestAlertOutcome,
} from '../../services/alerts/sendTestAlert';
import { useServices } from '../../services/store/hooks';
import { useAnnouncement } from '../shared/useAnnouncement';
import { useRequest } from './useRequest';

const BANNERS: Record<TestAlertOutcome, ComponentProps<typeof Banner>> = {
  scheduled: {
    tone: 'success',
    title: 'Test alert sent',
    message: `It arrives after ${TEST_ALERT_DELAY_SECONDS} seconds. Lock the device to test that too.`,
  },
  inexact: {
    tone: 'warning',
    title: 'Alerts may be late',
    message: 'Allow alarms and reminders for Wingclock.',
  },
  denied: { tone: 'warning', icon: 'bell-off-outline', title: 'Alerts off — enable in system settings' },
  failed: { tone: 'error', title: 'Test alert not sent', message: 'Try again, or restart the app.' },
};

function TestAlertBanner({ outcome }: { outcome: TestAlertOutcome }): ReactElement {
  const { alerts, links } = useServices();
  const showToast = useToast();
  useAnnouncement(BANNERS[outcome].title);

  function openSystemSettings(): void {
    const request = outcome === 'denied' ? links.openAppSettings() : alerts.openExactAlarmSettings();
    request.catch(() => showToast({ message: 'Could not open the system settings.' }));
  }

  const lacksPermission = outcome === 'denied' || outcome === 'inexact';
  const action = lacksPermission ? { label: 'Open settings', onPress: openSystemSettings } : undefined;
  return <Banner {...BANNERS[outcome]} action={action} />;
}

export function TestAlertControl(): ReactElement {
  const { outcome, isRunning, runRequest } = useRequest(sendTestAlert);
  return (
    <>
      {outcome && <TestAlertBanner outcome={outcome} />}
      <Button icon="bell-ring-outline" label="Send test alert" isBusy={isRunning} onPress={runRequest} />
    </>
  );
}
