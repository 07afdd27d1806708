import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InlineNotice } from '../../../components/InlineNotice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Sheet } from '../../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import type { Session } from '../../../services/timer/session';
import { findStartTimeError } from '../../../services/timer/startTime';
import { selectRunningSession } from '../../../services/timer/timerSelectors';
import { editStartTime } from '../../../services/timer/timerThunks';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useClockValue } from '../../shared/useClockValue';
import { EndTimeComparison } from '../EndTimeComparison';
import { ClockTimeEntry, type PickerZone } from './ClockTimeEntry';

function EditStartForm({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const [startAt, setStartAt] = useState(session.startAt);
  const [pickerZone, setPickerZone] = useState<PickerZone>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const error = useClockValue((nowMs) => findStartTimeError(startAt, nowMs, session.createdAt));
  const comparison = (
    <EndTimeComparison current={session} proposed={error === null ? { ...session, startAt } : session} />
  );

  function saveStart(): void {
    setIsConfirming(false);
    if (dispatch(editStartTime(startAt)) === null) openTab('TimerTab');
  }

  return (
    <Sheet
      title="Change the start"
      onClose={() => openTab('TimerTab')}
      footer={
        <>
          {error !== null && <InlineNotice tone="error" message={error} />}
          <Button
            label="Save start time"
            isDisabled={error !== null}
            onPress={startAt > session.startAt ? () => setIsConfirming(true) : saveStart}
          />
        </>
      }
    >
      <ScrollContent>
        <ClockTimeEntry
          title="Final step began"
          timeMs={startAt}
          onChange={setStartAt}
          pickerZone={pickerZone}
          onChangePickerZone={setPickerZone}
        />
        <Card>{comparison}</Card>
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title="Move the start later?"
          message="Do this only if the final anti-icing step really began then."
          confirmLabel="Move start"
          onConfirm={saveStart}
          onCancel={() => setIsConfirming(false)}
        >
          {comparison}
        </ConfirmDialog>
      )}
    </Sheet>
  );
}

export function EditStartSheet(): ReactElement | null {
  const session = useAppSelector(selectRunningSession);
  return session && <EditStartForm session={session} />;
}
