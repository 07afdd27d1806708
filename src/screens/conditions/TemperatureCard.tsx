import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { StepperButton } from '../../components/StepperButton';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { useTheme } from '../../components/theme/useTheme';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { changeConditions, stepConditionsTemperature } from '../../services/conditions/conditionsThunks';
import {
  convertFromCelsius,
  convertToCelsius,
  TEMPERATURE_LIMITS,
} from '../../services/holdover/temperature';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { TemperatureInput } from './TemperatureInput';
import { TemperatureReadout } from './TemperatureReadout';

export function TemperatureCard({ target }: { target: ConditionsTarget }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const temperatureC = useAppSelector((state) => selectConditionsInput(state, target).temperatureC);
  const { min, max } = TEMPERATURE_LIMITS[unit];
  const [isTyping, setIsTyping] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function stepDegrees(direction: 1 | -1): void {
    // Setting an unchanged state can cause a second commit.
    if (isTyping) setIsTyping(false);
    if (errorMessage !== null) setErrorMessage(null);
    dispatch(stepConditionsTemperature(target, direction));
  }

  function setTemperature(nextTemperatureC: number | null, nextErrorMessage: string | null): void {
    setErrorMessage(nextErrorMessage);
    dispatch(changeConditions(target, { temperatureC: nextTemperatureC }));
  }

  function handleSliderChange(position: number): void {
    setIsTyping(false);
    setTemperature(convertToCelsius(min + position, unit), null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <StepperButton direction={-1} accessibilityLabel="Colder" onStep={stepDegrees} />
        {isTyping ? (
          <TemperatureInput
            temperatureC={temperatureC}
            unit={unit}
            onChange={setTemperature}
            onFinish={() => setIsTyping(false)}
          />
        ) : (
          <TemperatureReadout
            temperatureC={temperatureC}
            unit={unit}
            onStep={stepDegrees}
            onPress={() => setIsTyping(true)}
          />
        )}
        <StepperButton direction={1} accessibilityLabel="Warmer" onStep={stepDegrees} />
      </View>
      {errorMessage !== null && (
        <View style={styles.error}>
          <InlineNotice tone="error" message={errorMessage} />
        </View>
      )}
      {/* A screen reader adjusts the readout instead. The slider treats the value 0 as unset, so its positions count from the minimum. */}
      <View aria-hidden>
        <Slider
          testID="temperature-slider"
          tapToSeek
          step={1}
          maximumValue={max - min}
          value={convertFromCelsius(temperatureC ?? 0, unit) - min}
          onValueChange={handleSliderChange}
          minimumTrackTintColor={colors.outline}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          thumbSize={24}
          style={[styles.slider, temperatureC === null && styles.dimmed]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  error: { paddingTop: SPACING.sm },
  slider: { height: TOUCH_TARGET.minimum, marginHorizontal: SPACING.xs, marginVertical: -SPACING.xs },
  dimmed: { opacity: 0.4 },
});
