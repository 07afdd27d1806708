import type { ReactElement } from 'react';

import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { getIntensities, isSnowWeather } from '../../services/holdover/weather';
import { useAppSelector } from '../../services/store/hooks';
import { ReportedIntensityCard } from './ReportedIntensityCard';
import { SnowIntensityCard } from './SnowIntensityCard';
import { TemperatureCard } from './TemperatureCard';
import { WeatherGrid } from './WeatherGrid';

interface ConditionsFormProps {
  target: ConditionsTarget;
}

function IntensityCard({ target }: ConditionsFormProps): ReactElement | null {
  const weather = useAppSelector((state) => selectConditionsInput(state, target).weather);
  if (weather === null || getIntensities(weather).length === 0) return null;
  return isSnowWeather(weather) ? (
    <SnowIntensityCard target={target} />
  ) : (
    <ReportedIntensityCard target={target} weather={weather} />
  );
}

/** Each card selects only its own inputs, so that a tap renders one card. */
export function ConditionsForm({ target }: ConditionsFormProps): ReactElement {
  return (
    <>
      <TemperatureCard target={target} />
      <WeatherGrid target={target} />
      <IntensityCard target={target} />
    </>
  );
}
