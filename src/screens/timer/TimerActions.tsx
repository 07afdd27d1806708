import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RADIUS, TOUCH_TARGET } from '../../components/theme/tokens';
import { clearIdleConditions } from '../../services/conditions/monitorIdleConditions';
import { useAppDispatch, useServices } from '../../services/store/hooks';
import type { Session } from '../../services/timer/session';
import { hasProtectionEnded, type TimerLevel } from '../../services/timer/timerLevel';
import { resetSession, stopSession } from '../../services/timer/timerSlice';
import { useOpenTab } from '../navigation/useOpenTab';
import { ButtonRow } from './ButtonRow';
import { useReportActions } from './report/useReportActions';
import { useOpenWeatherChange } from './weatherChange/useOpenWeatherChange';

const CONFIRMATION_TEXTS = {
  stop: {
    title: 'Stop the timer?',
    message: 'Its alerts are cancelled, and it cannot be resumed. It stays on screen for your report.',
    confirmLabel: 'Stop timer',
  },
  reset: {
    title: 'Reset the timer?',
    message: 'This clears the timer and cancels any alerts. The treatment stays in the log.',
    confirmLabel: 'Reset timer',
  },
};

export function PrimaryTimerActions({ level }: { level: TimerLevel }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const openWeatherChange = useOpenWeatherChange('session');

  function beginNewTreatment(): void {
    dispatch(clearIdleConditions());
    openTab('HoldoverTab');
  }

  if (level === 'stopped') return <Button label="New treatment" icon="refresh" onPress={beginNewTreatment} />;
  if (!hasProtectionEnded(level)) {
    return <Button label="Weather changed" icon="weather-snowy-heavy" onPress={openWeatherChange} />;
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label="Weather changed" onPress={openWeatherChange} style={styles.tall} />
      <Button label="New treatment" onPress={beginNewTreatment} />
    </ButtonRow>
  );
}

export function SecondaryTimerActions({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { emailReport } = useReportActions(session);
  const [unconfirmedAction, setUnconfirmedAction] = useState<keyof typeof CONFIRMATION_TEXTS | null>(null);

  function confirmAction(): void {
    setUnconfirmedAction(null);
    dispatch(unconfirmedAction === 'stop' ? stopSession(clock.getNowMs()) : resetSession(clock.getNowMs()));
  }

  return (
    <>
      <ButtonRow>
        <Button variant="secondary" icon="email-outline" label="E-mail ops" onPress={emailReport} />
        {session.stoppedAt === null && (
          <Button variant="secondary" icon="stop" label="Stop" onPress={() => setUnconfirmedAction('stop')} />
        )}
        <Button
          variant="secondary"
          icon="restore"
          label="Reset"
          onPress={() => setUnconfirmedAction('reset')}
        />
      </ButtonRow>
      {unconfirmedAction && (
        <ConfirmDialog
          {...CONFIRMATION_TEXTS[unconfirmedAction]}
          onConfirm={confirmAction}
          onCancel={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: TOUCH_TARGET.primary, borderRadius: RADIUS.card },
});
