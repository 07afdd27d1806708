import type { Aircraft } from '../aircraft/aircraft';
import { floorTime, SECOND_MS, type Clock } from '../clock/Clock';
import type { ConditionsInput } from '../conditions/conditionsInput';
import type { Dataset } from '../dataset/createDataset';
import { getBrandName } from '../fluids/fluidSelection';
import type { HoldoverQuery, TimedResult } from '../holdover/holdoverTypes';
import { EMPTY_REPORT_DETAILS, type Session } from './session';

interface SessionOptions {
  id: string;
  startAt: number;
  dataset: Dataset;
  aircraft: Aircraft;
  input: ConditionsInput;
  query: HoldoverQuery;
  result: TimedResult;
}

export function createSession(
  { id, startAt, dataset, aircraft, input, query, result }: SessionOptions,
  clock: Clock,
): Session {
  const nowMs = clock.getNowMs();
  const { season, version, validUntil } = dataset.edition;
  const { weather, intensity, temperatureC, fluidType, fluidId, mixture } = query;
  return {
    id,
    createdAt: nowMs,
    startAt: floorTime(startAt, SECOND_MS),
    stoppedAt: null,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(nowMs),
    clockSetBackMs: 0,
    authority: dataset.authority,
    edition: { season, version, validUntil },
    fluid: { fluidType, fluidId, mixture },
    brandName: getBrandName(dataset, fluidId),
    aircraft,
    isDegreeSpecificAllowed: query.isDegreeSpecificAllowed,
    initialLookup: { enteredAt: nowMs, input, conditions: { weather, intensity, temperatureC }, result },
    weatherChanges: [],
    reportDetails: EMPTY_REPORT_DETAILS,
  };
}
