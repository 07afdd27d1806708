import { useState, type ReactElement } from 'react';

import { TextField } from '../../src/components/TextField';
import { MINUTE_MS } from '../../src/services/clock/Clock';
import { formatClockTime } from '../../src/services/clock/formatTime';
import type { TimePickerProps } from '../../src/services/timePicker/TimePicker';

/** Takes the time as typed text, "05:12" or "0512", in a browser and in Jest. */
export function FakeTimePicker({ minuteOfDay, onChange, onClose }: TimePickerProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    const match = /^([01]\d|2[0-3]):?([0-5]\d)$/.exec(text.trim());
    setTypedText(match ? null : text);
    if (match) onChange(Number(match[1]) * 60 + Number(match[2]));
  }

  return (
    <TextField
      autoFocus
      selectTextOnFocus
      label="Time (hh:mm)"
      value={typedText ?? formatClockTime(minuteOfDay * MINUTE_MS)}
      onChangeText={changeText}
      onSubmitEditing={onClose}
      containerStyle={{ alignSelf: 'stretch' }}
    />
  );
}
