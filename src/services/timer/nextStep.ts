import { isIcePelletWeather, isTakeOffProhibited } from '../holdover/weather';
import { formatWeather } from '../holdover/weatherLabels';
import { listLookups, type Session } from './session';
import { findEndingChange, getSessionRange } from './sessionTimes';

const TC_MIN_MINUTES_FOR_INSPECTION = 20;

export interface NextStep {
  instruction: string;
  detail?: string;
}

/** GI p. 19 rules out a check, and GI p. 18 gives the 90 minutes. */
function getIcePelletStep(session: Session): NextStep {
  const lookups = listLookups(session);
  const instruction = 'Treat the aircraft again. After ice pellets, an inspection cannot extend the time.';
  if (lookups.some(({ result }) => result.kind !== 'allowance')) return { instruction };

  const hadLiquid = lookups.some(
    ({ conditions: { weather } }) => weather !== 'icePellets' && weather !== 'icePelletsWithSnow',
  );
  const temperatureCondition = hadLiquid ? ', and the temperature has not fallen' : '';
  return {
    instruction,
    detail: `Only if all precipitation stopped within the allowance time and has not returned${temperatureCondition}, you may take off until 90 minutes after the start.`,
  };
}

/** Returns what the crew must do once the protection has ended. The first rule that applies decides. */
export function getNextStep(session: Session): NextStep {
  const prohibitedChange = session.weatherChanges.find(({ conditions }) => isTakeOffProhibited(conditions));
  if (prohibitedChange) {
    return {
      instruction: 'Take-off is not approved in this weather.',
      detail: `${formatWeather(prohibitedChange.conditions)} ended the protection. Treat the aircraft again once the weather allows.`,
    };
  }

  const endingResult = findEndingChange(session)?.result;
  if (endingResult?.kind === 'noHoldover') {
    return {
      instruction:
        'No holdover time exists. Treat the aircraft again, and follow your operator’s procedures.',
      detail: endingResult.explanation,
    };
  }
  if (listLookups(session).some(({ conditions }) => isIcePelletWeather(conditions.weather))) {
    return getIcePelletStep(session);
  }
  if (session.authority !== 'TC') {
    return {
      instruction: 'Do a contamination check within 5 minutes of take-off, or treat the aircraft again.',
    };
  }
  if (
    session.fluid.fluidType === 'I' ||
    getSessionRange(session).minMinutes < TC_MIN_MINUTES_FOR_INSPECTION
  ) {
    return {
      instruction: 'Treat the aircraft again.',
      detail: 'Under TC rules, an inspection cannot extend a Type I time or one under 20 minutes.',
    };
  }
  return {
    instruction: 'Do one inspection within 5 minutes of take-off, or treat the aircraft again.',
    detail: 'From an older edition of TP 10643. Your operator’s programme prevails.',
  };
}
