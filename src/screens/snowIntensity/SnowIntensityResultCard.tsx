import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { SPACING } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import { formatTemperature } from '../../services/holdover/temperature';
import { formatWeather, WEATHER_LABELS } from '../../services/holdover/weatherLabels';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { useOpenTab } from '../navigation/useOpenTab';
import { useAnnouncement } from '../shared/useAnnouncement';
import { getSnowIntensityChanges, type SnowIntensityResult } from './snowIntensityForm';

const MISSING_INPUT_PROMPTS = {
  visibility: 'Enter the visibility',
  lighting: 'Choose day or night',
  band: 'Choose the temperature',
};

interface SnowIntensityResultCardProps {
  target: ConditionsTarget;
  result: SnowIntensityResult;
}

export function SnowIntensityResultCard({ target, result }: SnowIntensityResultCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const openTab = useOpenTab();
  const { isTablet } = useLayout();
  const input = useAppSelector((state) => selectConditionsInput(state, target));
  const temperatureUnit = useAppSelector((state) => state.settings.temperatureUnit);
  const changes = result.kind === 'decoded' ? getSnowIntensityChanges(input, result) : null;
  const resultText =
    result.kind === 'decoded'
      ? formatWeather({ weather: 'snow', intensity: result.cell.intensity })
      : undefined;
  useAnnouncement(resultText);

  function applyChanges(): void {
    if (changes === null) return;
    dispatch(changeConditions(target, changes));
    if (target === 'calculator') openTab('HoldoverTab');
    else navigation.goBack();
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.result}>
          {result.kind === 'decoded' ? (
            <AppText variant={isTablet ? 'title' : 'heading'}>{resultText}</AppText>
          ) : (
            <AppText color="textSecondary">{MISSING_INPUT_PROMPTS[result.missingInput]}</AppText>
          )}
        </View>
        <Button
          label={target === 'calculator' ? 'Use in calculator' : 'Use this intensity'}
          isDisabled={changes === null}
          onPress={applyChanges}
          style={styles.button}
        />
      </View>
      {changes?.temperatureC === null && input.temperatureC !== null && (
        <InlineNotice
          tone="info"
          message={`Clears ${formatTemperature(input.temperatureC, temperatureUnit)}, which is not in this band.`}
        />
      )}
      {changes && input.weather !== null && input.weather !== changes.weather && (
        <InlineNotice
          tone="info"
          message={`Replaces ${WEATHER_LABELS[input.weather].toLowerCase()} with snow.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  result: { flexGrow: 3, flexBasis: 136 },
  button: { flexGrow: 1 },
});
