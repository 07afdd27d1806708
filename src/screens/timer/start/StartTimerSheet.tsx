import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InlineNotice } from '../../../components/InlineNotice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Sheet } from '../../../components/Sheet';
import { floorTime, MINUTE_MS } from '../../../services/clock/Clock';
import { useAppDispatch, useAppSelector, useServices } from '../../../services/store/hooks';
import { findStartTimeError } from '../../../services/timer/startTime';
import { selectRunningSession } from '../../../services/timer/timerSelectors';
import { startTimer } from '../../../services/timer/timerThunks';
import type { RootScreenProps } from '../../navigation/routes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useClockValue } from '../../shared/useClockValue';
import { useClockReadings } from '../useClockReadings';
import { ClockTimeEntry, type PickerZone } from './ClockTimeEntry';
import { QuickStartGrid } from './QuickStartGrid';

export function StartTimerSheet({ navigation }: RootScreenProps<'StartTimerSheet'>): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { clock } = useServices();
  const runningSession = useAppSelector(selectRunningSession);
  const [sessionId] = useState(() => nanoid());
  const [clockTimeMs, setClockTimeMs] = useState(() => floorTime(clock.getNowMs(), MINUTE_MS));
  const [pickerZone, setPickerZone] = useState<PickerZone>(null);
  const [unconfirmedStartAt, setUnconfirmedStartAt] = useState<number | null>(null);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const clockTimeError = useClockValue((nowMs) => findStartTimeError(clockTimeMs, nowMs, null));
  const [clockTime] = useClockReadings(clockTimeMs);
  const error = submitError ?? clockTimeError;

  function beginSession(startAt: number): void {
    const startError = dispatch(startTimer(sessionId, startAt));
    setUnconfirmedStartAt(null);
    setSubmitError(startError);
    if (startError === null) openTab('TimerTab');
  }

  function requestStart(startAt: number): void {
    if (runningSession && runningSession.id !== sessionId) setUnconfirmedStartAt(startAt);
    else beginSession(startAt);
  }

  function changeClockTime(timeMs: number): void {
    setClockTimeMs(timeMs);
    setSubmitError(null);
  }

  return (
    <Sheet
      title="When did the final step begin?"
      onClose={navigation.goBack}
      footer={
        <>
          {error !== null && <InlineNotice tone="error" message={error} />}
          <Button
            label={`Start from ${clockTime.text}`}
            icon="play"
            isDisabled={clockTimeError !== null}
            onPress={() => requestStart(clockTimeMs)}
          />
        </>
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">
          Holdover time counts from the beginning of the final anti-icing step.
        </AppText>
        {pickerZone === null && <QuickStartGrid onSelect={requestStart} />}
        <ClockTimeEntry
          title="Clock time"
          timeMs={clockTimeMs}
          onChange={changeClockTime}
          pickerZone={pickerZone}
          onChangePickerZone={setPickerZone}
        />
      </ScrollContent>
      {unconfirmedStartAt !== null && (
        <ConfirmDialog
          title="Replace the running timer?"
          message="Do this only after a new treatment. The running timer is stopped and kept in the log."
          confirmLabel="Replace timer"
          cancelLabel="Keep running timer"
          onConfirm={() => beginSession(unconfirmedStartAt)}
          onCancel={() => setUnconfirmedStartAt(null)}
        />
      )}
    </Sheet>
  );
}
