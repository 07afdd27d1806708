import { HOLDOVER_WEATHERS, ICE_PELLET_WEATHERS } from '../../dataset/vocabulary';
import type { HoldoverQuery, HoldoverResult, HoldoverTime } from '../holdoverTypes';
import { isLightSnowWithRain } from '../weather';
import { getAllowanceTableGuidance } from './allowanceTableGuidance';
import { DEGREE_SPECIFIC_NOTES } from './commonNotes';
import type { Guidance } from './guidelineNote';
import { getHoldoverTableGuidance, getLightSnowWithRainNotes } from './holdoverTableGuidance';
import { getNoHoldoverGuidance } from './noHoldoverGuidance';

function getHoldoverTimeGuidance(query: HoldoverQuery, result: HoldoverTime): Guidance {
  const { page } = result.source;
  const readsFreezingRain = isLightSnowWithRain(query);
  const columnWeather = readsFreezingRain ? 'freezingRain' : query.weather;
  const hasGenericTableOnly = query.fluidType === 'I' || query.weather === 'activeFrost';

  const { notes, cautions } = getHoldoverTableGuidance({
    page,
    fluidType: query.fluidType,
    fluidId: hasGenericTableOnly ? null : query.fluidId,
    flaps: query.flaps,
    weathers: HOLDOVER_WEATHERS.filter((weather) => weather === columnWeather),
  });
  return {
    notes: [
      ...(result.isDegreeSpecific ? DEGREE_SPECIFIC_NOTES : []),
      ...(readsFreezingRain ? getLightSnowWithRainNotes(page) : []),
      ...notes,
    ],
    cautions,
  };
}

/** Returns the footnotes and section cautions of the cell that `query` read, or the guidance for a missing time. */
export function getResultNotes(query: HoldoverQuery, result: HoldoverResult): Guidance {
  switch (result.kind) {
    case 'holdover':
      return getHoldoverTimeGuidance(query, result);
    case 'allowance':
      return getAllowanceTableGuidance({
        page: result.source.page,
        fluidType: query.fluidType,
        flaps: query.flaps,
        weathers: ICE_PELLET_WEATHERS.filter((weather) => weather === query.weather),
      });
    case 'noHoldover':
      return getNoHoldoverGuidance(query, result.reason);
  }
}
