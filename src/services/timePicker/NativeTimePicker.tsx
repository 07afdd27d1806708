import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from './TimePicker';

/** The picker runs in UTC on a fixed day, so neither the time zone nor daylight saving alters its reading. */
export function NativeTimePicker(props: TimePickerProps): ReactElement {
  // On Android a changed callback opens the dialog again, which discards what the user has entered so far.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const closePicker = useCallback(() => propsRef.current.onClose(), []);
  const changeValue = useCallback((_event: unknown, date: Date) => {
    if (Platform.OS === 'android') propsRef.current.onClose();
    propsRef.current.onChange(date.getUTCHours() * 60 + date.getUTCMinutes());
  }, []);

  const sharedProps = {
    mode: 'time',
    value: new Date(Date.UTC(2000, 0, 1, 0, props.minuteOfDay)),
    timeZoneName: 'UTC',
    onValueChange: changeValue,
  } as const;

  return Platform.OS === 'android' ? (
    <DateTimePicker {...sharedProps} is24Hour onDismiss={closePicker} onError={closePicker} />
  ) : (
    <DateTimePicker
      {...sharedProps}
      display="spinner"
      // iOS takes the 24-hour format from the locale.
      locale="en-GB"
      themeVariant={props.isDark ? 'dark' : 'light'}
      textColor={props.textColor}
    />
  );
}
