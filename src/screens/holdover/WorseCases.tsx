import type { ReactElement } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import type { Dataset } from '../../services/dataset/createDataset';
import { formatTimeRange, getMinuteRange, MASKED_TIME } from '../../services/holdover/formatHoldover';
import { getWorseCases } from '../../services/holdover/getWorseCases';
import type { HoldoverQuery, HoldoverResult, TimedResult } from '../../services/holdover/holdoverTypes';
import { formatTemperature, type TemperatureUnit } from '../../services/holdover/temperature';
import { formatWeather } from '../../services/holdover/weatherLabels';

interface WorseCasesProps {
  dataset: Dataset;
  query: HoldoverQuery;
  result: TimedResult;
  unit: TemperatureUnit;
  isUnlocked: boolean;
}

function formatResult(result: HoldoverResult, isUnlocked: boolean): string {
  if (result.kind === 'noHoldover') return 'No HOT';
  return isUnlocked ? formatTimeRange(getMinuteRange(result)) : MASKED_TIME;
}

export function WorseCases({
  dataset,
  query,
  result,
  unit,
  isUnlocked,
}: WorseCasesProps): ReactElement | null {
  const worseCases = getWorseCases(dataset, query, result);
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
