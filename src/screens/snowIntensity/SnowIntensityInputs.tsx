import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { InputBox } from '../../components/InputBox';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/tokens';
import type { VisibilityUnit } from '../../services/dataset/vocabulary';
import { parseVisibility, type VisibilityError } from '../../services/holdover/parseVisibility';
import { formatTemperatureBand } from '../../services/holdover/temperature';
import { LIGHTING_SEGMENTS } from '../shared/segments';
import type { SnowIntensityForm } from './snowIntensityForm';

const UNIT_SEGMENTS: Segment<VisibilityUnit>[] = [
  { value: 'SM', label: 'SM', accessibilityLabel: 'Statute miles' },
  { value: 'm', label: 'm', accessibilityLabel: 'Metres' },
];

const PLACEHOLDERS: Record<VisibilityUnit, string> = { SM: 'e.g. 1 1/2', m: 'e.g. 1200' };

const ERROR_MESSAGES: Record<VisibilityError, string> = {
  notANumber: 'Enter a distance such as 1 1/2, 0.75 or 1200.',
  looksLikeMetres: 'This looks like metres. Choose m, or enter miles.',
  looksLikeMiles: 'This looks like miles. Choose SM, or enter metres.',
};

interface SnowIntensityInputsProps {
  form: SnowIntensityForm;
  bands: string[];
  onChange: (changes: Partial<SnowIntensityForm>) => void;
}

export function SnowIntensityInputs({ form, bands, onChange }: SnowIntensityInputsProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const parsed = parseVisibility(form.visibilityText, form.unit);
  // "12" on the way to "1200" and "1 1" on the way to "1 1/2" are not errors yet.
  const error =
    parsed.kind === 'invalid' && (!isEditing || parsed.error === 'looksLikeMetres') ? parsed.error : null;

  /** A unit that is typed also selects that unit. */
  function changeVisibilityText(visibilityText: string): void {
    const typed = parseVisibility(visibilityText, form.unit);
    onChange({ visibilityText, unit: typed.kind === 'valid' ? typed.visibility.unit : form.unit });
  }

  /** Removes a typed unit, which would override the selected one. */
  function changeUnit(unit: VisibilityUnit): void {
    if (unit !== form.unit) onChange({ unit, visibilityText: form.visibilityText.replace(/[a-z\s]+$/i, '') });
  }

  return (
    <Card title="Visibility, light and temperature">
      <View style={styles.row}>
        <View style={styles.input}>
          <InputBox
            aria-label="Visibility"
            icon="eye-outline"
            placeholder={PLACEHOLDERS[form.unit]}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            maxLength={20}
            hasError={error !== null}
            value={form.visibilityText}
            onChangeText={changeVisibilityText}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
          />
        </View>
        <SegmentedControl
          accessibilityLabel="Visibility unit"
          segments={UNIT_SEGMENTS}
          value={form.unit}
          onChange={changeUnit}
          hasTwoColumns
          style={styles.unit}
        />
      </View>
      {error && <InlineNotice tone="error" message={ERROR_MESSAGES[error]} />}
      <SegmentedControl
        accessibilityLabel="Day or night"
        segments={LIGHTING_SEGMENTS}
        value={form.lighting}
        onChange={(lighting) => onChange({ lighting })}
        hasTwoColumns
      />
      <SegmentedControl
        accessibilityLabel="Temperature band"
        segments={bands.map((value) => ({ value, label: formatTemperatureBand(value) }))}
        value={form.band}
        onChange={(band) => onChange({ band })}
        hasTwoColumns
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
  unit: { width: 112 },
});
