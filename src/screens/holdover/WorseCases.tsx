import type { ReactElement } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { formatTimeRange, getMinuteRange, MASKED_TIME } from '../../services/holdover/formatHoldover';
import { getWorseCases } from '../../services/holdover/getWorseCases';
import { selectCalculation } from '../../services/holdover/holdoverSelectors';
import type { HoldoverResult } from '../../services/holdover/holdoverTypes';
import { formatTemperature } from '../../services/holdover/temperature';
import { formatWeather } from '../../services/holdover/weatherLabels';
import { useAppSelector } from '../../services/store/hooks';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';

function formatResult(result: HoldoverResult, isUnlocked: boolean): string {
  if (result.kind === 'noHoldover') return 'No HOT';
  return isUnlocked ? formatTimeRange(getMinuteRange(result)) : MASKED_TIME;
}

export function WorseCases(): ReactElement | null {
  const dataset = useAppSelector(selectCalculatorDataset);
  const calculation = useAppSelector(selectCalculation);
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const isUnlocked = useIsSeasonUnlocked(dataset.edition.season);
  if (calculation.kind === 'incomplete' || calculation.result.kind === 'noHoldover') return null;

  const worseCases = getWorseCases(dataset, calculation.query, calculation.result);
  if (worseCases.length === 0) return null;

  return (
    <ListGroup title="If it gets worse">
      {worseCases.map((worseCase) => (
        <DetailRow
          key={worseCase.change}
          label={
            worseCase.change === 'heavierSnow'
              ? formatWeather(worseCase.query)
              : `One band colder, ${formatTemperature(worseCase.query.temperatureC, unit)}`
          }
          value={formatResult(worseCase.result, isUnlocked)}
        />
      ))}
    </ListGroup>
  );
}
