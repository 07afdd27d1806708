import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** Minutes since midnight, in whichever clock the caller uses. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  /** Called when a picker that is a dialog has closed. The caller then unmounts it. */
  onClose: () => void;
  isDark: boolean;
  textColor: string;
}

/** A 24-hour picker that is open while mounted: inline wheels on iOS, a dialog on Android. */
export type TimePicker = ComponentType<TimePickerProps>;
