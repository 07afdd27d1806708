import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StepperButton } from '../../../components/StepperButton';
import { SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { useTheme } from '../../../components/theme/useTheme';
import { Touchable } from '../../../components/Touchable';
import { useSelectionStyle } from '../../../components/useSelectionStyle';
import { floorTime, MINUTE_MS } from '../../../services/clock/Clock';
import { useServices } from '../../../services/store/hooks';
import { getMinuteOfDay, resolveClockTime } from '../../../services/timer/startTime';
import { useClockReadings, type ClockReading } from '../useClockReadings';

/** Two times and two steppers fit the narrowest phone up to this text size. */
const MAX_FONT_SCALE = 1.15;

export type PickerZone = ClockReading['zone'] | null;

interface ClockTimeEntryProps {
  title: string;
  timeMs: number;
  onChange: (timeMs: number) => void;
  /** The clock whose picker is open. */
  pickerZone: PickerZone;
  onChangePickerZone: (zone: PickerZone) => void;
}

/** Either clock opens the picker, because ground staff read out local time to crews who work in UTC. */
export function ClockTimeEntry({
  title,
  timeMs,
  onChange,
  pickerZone,
  onChangePickerZone,
}: ClockTimeEntryProps): ReactElement {
  const { clock, TimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const getSelectionStyle = useSelectionStyle();
  const readings = useClockReadings(timeMs);
  const pickerReading = readings.find(({ zone }) => zone === pickerZone);

  function stepMinute(direction: 1 | -1): void {
    onChange(floorTime(timeMs, MINUTE_MS) + direction * MINUTE_MS);
  }

  function pickTime(minuteOfDay: number): void {
    const getUtcOffsetMinutes = pickerZone === 'UTC' ? () => 0 : clock.getUtcOffsetMinutes;
    onChange(resolveClockTime(minuteOfDay, clock.getNowMs(), getUtcOffsetMinutes));
  }

  return (
    <Card title={title}>
      <View style={styles.row}>
        <StepperButton direction={-1} accessibilityLabel="One minute earlier" onStep={stepMinute} />
        {readings.map(({ zone, time, text }) => (
          <Touchable
            key={zone}
            aria-label={`Set ${zone} time, ${text}`}
            aria-expanded={zone === pickerZone}
            onPress={() => onChangePickerZone(zone === pickerZone ? null : zone)}
            style={[styles.reading, getSelectionStyle(zone === pickerZone)]}
          >
            <AppText variant="title" color="primary" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {time}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {zone}
            </AppText>
          </Touchable>
        ))}
        <StepperButton direction={1} accessibilityLabel="One minute later" onStep={stepMinute} />
      </View>
      {pickerReading && (
        <View style={styles.picker}>
          <TimePicker
            minuteOfDay={getMinuteOfDay(timeMs, pickerReading.utcOffsetMinutes)}
            onChange={pickTime}
            onClose={() => onChangePickerZone(null)}
            isDark={isDark}
            textColor={colors.text}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  reading: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET.primary },
  picker: { alignItems: 'center' },
});
