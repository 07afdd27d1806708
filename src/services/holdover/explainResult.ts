import type { Dataset } from '../dataset/createDataset';
import type { Caution, HoldoverQuery, NoHoldoverReason } from './holdoverTypes';
import { getLoutRange } from './lout';
import { formatTemperature } from './temperature';
import { isIcePelletWeather, isSnowWeather, isTakeOffProhibited } from './weather';

export const NO_HOLDOVER_TITLE = 'No HOT guidance for this combination';

export const CAUTION_TEXTS: Record<Caution, string> = {
  someTypeIBelowLout: 'Too cold for some Type I fluids. Check the LOUT of the one in use.',
  speedClassNotTested:
    'A fluid that is not tested at this rotation speed needs the aircraft manufacturer’s approval.',
  notForColdSoakedWing: 'Do not use 50/50 on a cold-soaked wing.',
};

export const BLOWING_SNOW_CAUTION = 'Blowing snow can cut the time below its minimum.';

/** Short forms, for list rows. */
export const NO_HOLDOVER_LABELS: Record<NoHoldoverReason, string> = {
  temperatureOutOfRange: 'Temperature out of range',
  weatherNotCovered: 'Weather not covered',
  brandRequired: 'Brand needed',
  mixtureNotListed: 'Mixture not listed',
  belowLout: 'Below LOUT',
  fluidNotValidated: 'Not validated for ice pellets',
  noMatchingRow: 'No time published',
  rotationSpeedTooLow: 'Rotation speed too low',
  temperatureRestriction: 'Too cold for this weather',
};

function explainWeather(query: HoldoverQuery): string {
  if (isTakeOffProhibited(query)) return 'Take-off is not approved in this weather.';
  if (isSnowWeather(query.weather)) {
    return 'Heavy snow has no holdover time. Take-off needs your operator’s approved heavy snow procedure.';
  }
  return 'No time is published for this mix. If it includes moderate or heavy freezing rain, take-off is not approved.';
}

function explainBrandRequired(query: HoldoverQuery): string {
  if (query.fluidType === 'III') return 'Type III has no generic table. Choose the brand.';
  if (query.fluidType === 'IV' && isIcePelletWeather(query.weather)) {
    return 'Allowance times depend on the brand. Choose the one in use.';
  }
  return `Too cold for some Type ${query.fluidType} fluids. Choose the brand in use.`;
}

/** Returns the LOUT that a `belowLout` result failed, in °C as published. */
export function formatLout(dataset: Dataset, query: HoldoverQuery): string {
  const loutRange = getLoutRange(dataset, query);
  return loutRange ? formatTemperature(loutRange.coldestC, 'C') : '';
}

export function explainNoHoldover(dataset: Dataset, query: HoldoverQuery, reason: NoHoldoverReason): string {
  switch (reason) {
    case 'temperatureOutOfRange':
      return 'The calculator covers −40 to +10 °C (−40 to +50 °F).';
    case 'weatherNotCovered':
      return explainWeather(query);
    case 'brandRequired':
      return explainBrandRequired(query);
    case 'mixtureNotListed':
      return query.fluidId === null || dataset.fluidsById.has(query.fluidId)
        ? `This fluid is not listed at ${query.mixture}.`
        : 'This brand is not listed in these guidelines. Choose another fluid.';
    case 'belowLout':
      return query.fluidId === null
        ? `Too cold for every listed fluid at this mixture. The lowest LOUT is ${formatLout(dataset, query)}.`
        : `Too cold for this fluid. Its lowest operational use temperature is ${formatLout(dataset, query)}.`;
    case 'fluidNotValidated':
      return 'Ice pellets need an undiluted Type III or IV fluid that is validated for allowance times.';
    case 'noMatchingRow':
      return 'The table gives no time for this weather, temperature and mixture.';
    case 'rotationSpeedTooLow':
      return 'The aircraft’s rotation speed is too low for this allowance time.';
    case 'temperatureRestriction':
      return query.temperatureC < -10
        ? 'No time exists for this weather below −10 °C (14 °F).'
        : 'No time exists for this weather at 0 °C (32 °F) and below.';
  }
}
