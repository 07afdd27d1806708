import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatTemperature, type TemperatureUnit } from '../../services/holdover/temperature';

interface TemperatureReadoutProps {
  temperatureC: number | null;
  unit: TemperatureUnit;
  onStep: (direction: 1 | -1) => void;
  onPress: () => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The large temperature. A screen reader adjusts it by swiping. */
export function TemperatureReadout({
  temperatureC,
  unit,
  onStep,
  onPress,
}: TemperatureReadoutProps): ReactElement {
  function handleAdjustAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onStep(1);
    if (nativeEvent.actionName === 'decrement') onStep(-1);
  }

  const otherUnit = unit === 'C' ? 'F' : 'C';
  return (
    <Touchable
      // iOS derives the adjustable trait from `accessibilityRole` only, and a `role` would override it.
      role={undefined}
      accessibilityRole="adjustable"
      aria-label="Outside air temperature"
      aria-valuetext={temperatureC === null ? 'Not set' : formatTemperature(temperatureC, unit)}
      accessibilityHint="Double tap to type a temperature"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustAction}
      onPress={onPress}
      style={styles.readout}
    >
      <AppText variant="figure" color={temperatureC === null ? 'textSecondary' : 'text'} isCentered>
        {temperatureC === null ? `– – °${unit}` : formatTemperature(temperatureC, unit)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {temperatureC === null
          ? 'Tap to type OAT'
          : `Outside air · ${formatTemperature(temperatureC, otherUnit)}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
});
