import type { ConditionsInput } from '../conditions/conditionsInput';
import { resolveConditions, type MissingCondition } from '../conditions/resolveConditions';
import type { Dataset } from '../dataset/createDataset';
import { explainNoHoldover } from '../holdover/explainResult';
import { getMinuteRange } from '../holdover/formatHoldover';
import type { Conditions } from '../holdover/holdoverTypes';
import { lookupHoldover } from '../holdover/lookupHoldover';
import { getSessionQuery, type Session, type SessionLookup } from './session';
import { findEndingChange, getSessionRange } from './sessionTimes';

export type WeatherChangeEffect = 'none' | 'shortens' | 'endsProtection';

export interface CompleteWeatherChange {
  kind: 'complete';
  lookup: Omit<SessionLookup, 'enteredAt'>;
  effect: WeatherChangeEffect;
}

export type WeatherChangePreview =
  CompleteWeatherChange | { kind: 'incomplete'; missingInput: MissingCondition };

/** The calculator's text asks for a brand, which a session cannot change. */
const GENERIC_FLUID_EXPLANATION = 'These conditions have no generic time, and this timer has no brand.';

function lookupForSession(
  dataset: Dataset,
  session: Session,
  conditions: Conditions,
): SessionLookup['result'] {
  const query = getSessionQuery(session, conditions);
  const result = lookupHoldover(dataset, query);
  if (result.kind !== 'noHoldover') return result;

  const needsBrand = result.reason === 'brandRequired';
  return {
    ...result,
    explanation: needsBrand ? GENERIC_FLUID_EXPLANATION : explainNoHoldover(dataset, query, result.reason),
  };
}

function getEffect(session: Session, result: SessionLookup['result']): WeatherChangeEffect {
  if (findEndingChange(session)) return 'none';
  if (result.kind === 'noHoldover') return 'endsProtection';

  const current = getSessionRange(session);
  const { minMinutes, maxMinutes } = getMinuteRange(result);
  return minMinutes < current.minMinutes || maxMinutes < current.maxMinutes ? 'shortens' : 'none';
}

/** `dataset` must be that of the session's authority. The fluid and aircraft are the session's own. */
export function previewWeatherChange(
  dataset: Dataset,
  session: Session,
  input: ConditionsInput,
): WeatherChangePreview {
  const resolved = resolveConditions(dataset, input);
  if (resolved.kind === 'incomplete') return resolved;

  const { conditions } = resolved;
  const result = lookupForSession(dataset, session, conditions);
  return { kind: 'complete', lookup: { input, conditions, result }, effect: getEffect(session, result) };
}
