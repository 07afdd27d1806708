import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { RADIUS, TYPOGRAPHY } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import {
  formatTemperature,
  parseTemperature,
  type TemperatureUnit,
} from '../../services/holdover/temperature';

interface TemperatureInputProps {
  temperatureC: number | null;
  unit: TemperatureUnit;
  onChange: (temperatureC: number | null, errorMessage: string | null) => void;
  onFinish: () => void;
}

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const SIGN_ONLY_PATTERN = /^\s*[-−–+m]?\s*$/i;

/** Applies each keystroke, so that the result never belongs to another temperature than the one typed. */
export function TemperatureInput({
  temperatureC,
  unit,
  onChange,
  onFinish,
}: TemperatureInputProps): ReactElement {
  const styles = useStyles();
  const [initialTemperatureC] = useState(temperatureC);

  function applyText(text: string): void {
    const parsed = parseTemperature(text, unit);
    if (parsed.kind === 'valid') return onChange(parsed.temperatureC, null);
    if (SIGN_ONLY_PATTERN.test(text)) return onChange(initialTemperatureC, null);

    const retainedValue =
      initialTemperatureC === null ? '' : ` Still using ${formatTemperature(initialTemperatureC, unit)}.`;
    onChange(initialTemperatureC, parsed.message + retainedValue);
  }

  return (
    <AppTextInput
      aria-label={`Temperature in °${unit}`}
      autoFocus
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      returnKeyType="done"
      maxFontSizeMultiplier={1}
      placeholder={`°${unit}`}
      onChangeText={applyText}
      onBlur={onFinish}
      style={styles.input}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    // The height of the readout that this input replaces.
    height: TYPOGRAPHY.figure.lineHeight + TYPOGRAPHY.caption.lineHeight,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: RADIUS.control,
    fontFamily: TYPOGRAPHY.figure.fontFamily,
    fontSize: TYPOGRAPHY.figure.fontSize,
    textAlign: 'center',
  },
}));
