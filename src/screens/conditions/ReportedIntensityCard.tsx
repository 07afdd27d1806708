import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectEffectiveIntensity } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import type { Weather } from '../../services/dataset/vocabulary';
import { getIntensities, isIcePelletWeather } from '../../services/holdover/weather';
import { formatWeather, INTENSITY_LABELS } from '../../services/holdover/weatherLabels';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

interface ReportedIntensityCardProps {
  target: ConditionsTarget;
  weather: Weather;
}

/** For freezing rain and ice pellets, whose intensity comes from the weather report. */
export function ReportedIntensityCard({ target, weather }: ReportedIntensityCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const intensity = useAppSelector((state) => selectEffectiveIntensity(state, target));
  return (
    <Card title="Intensity">
      <SegmentedControl
        accessibilityLabel="Intensity"
        segments={getIntensities(weather).map((value) => ({ value, label: INTENSITY_LABELS[value] }))}
        value={intensity}
        onChange={(value) =>
          dispatch(changeConditions(target, { intensitySource: { kind: 'chosen', intensity: value } }))
        }
      />
      {isIcePelletWeather(weather) && (
        <AppText variant="caption" color="textSecondary">
          {intensity
            ? formatWeather({ weather, intensity })
            : 'Small hail without a reported intensity counts as moderate.'}
        </AppText>
      )}
    </Card>
  );
}
