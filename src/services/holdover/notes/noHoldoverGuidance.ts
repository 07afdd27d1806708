import type { HoldoverQuery, NoHoldoverReason } from '../holdoverTypes';
import { isIcePelletWeather, isSnowWeather, isTakeOffProhibited } from '../weather';
import { citeGeneralInformation, citeTables, type Guidance, type GuidelineNote } from './guidelineNote';

export const TAKE_OFF_NOT_APPROVED_NOTES = [
  ...citeGeneralInformation(
    13,
    'Take-off is not approved by the FAA in hail, in heavy ice pellets, or in freezing rain that is moderate or heavy.',
  ),
  ...citeGeneralInformation(
    22,
    'This weather has no holdover time, no allowance time and no other relief for dispatch.',
  ),
];

export const HEAVY_SNOW_GUIDANCE: Guidance = {
  notes: citeGeneralInformation(
    16,
    'The tables give no time for heavy snow. Only a system that measures the liquid water equivalent can provide one.',
    'An operator whose de-icing programme is approved under 14 CFR 121.629 may be allowed to take off, if the critical surfaces were clean before anti-icing and are checked in the last 5 minutes before take-off.',
    'The check is visual, and also by touch if the flight manual says so. It is at least as thorough as the pre-take-off contamination check. If anything spoils the view from inside, check from outside.',
  ),
  cautions: [
    ...citeGeneralInformation(
      16,
      'Fluid that turns dull or opaque, with snow collecting in or on it, has failed. If it has, or if you cannot tell, do not take off: de-ice fully, and anti-ice again if precipitation continues.',
      'Probes and engine anti-icing are certified only up to moderate snow, and may not cope with heavy snow on the ground.',
    ),
    ...citeGeneralInformation(13, 'In heavy snow, consider running up turbine engines more often.'),
  ],
};

export const UNLISTED_MIXTURE_NOTES = citeGeneralInformation(
  23,
  'Only the combinations that the tables name have been tested. Do not work out a time of your own for any other.',
  'Obscurations such as mist, fog or haze, and descriptors such as showers or thunderstorm, do not turn one kind of precipitation into a mixture.',
);

const ALLOWANCE_FLUID_NOTES = citeTables(
  67,
  'Allowance times exist only for undiluted (100/0) Type III and Type IV brands that Table 53 shows as validated.',
);

const ALLOWANCE_RANGE_NOTES = citeGeneralInformation(
  19,
  'Ice pellets have an allowance time only at the intensities, combinations and temperatures that the table lists.',
);

const BRAND_NOTES = citeGeneralInformation(
  10,
  'The de-icing crew should always tell you the name of the fluid, and confirm that it is a listed one.',
);

function getUncoveredWeatherGuidance(query: HoldoverQuery): Guidance {
  if (isTakeOffProhibited(query)) return { notes: [], cautions: TAKE_OFF_NOT_APPROVED_NOTES };
  return isSnowWeather(query.weather) ? HEAVY_SNOW_GUIDANCE : { notes: UNLISTED_MIXTURE_NOTES, cautions: [] };
}

/** `aboveZeroOnly` cells lie in the warmest band, and `notBelowMinus10` cells exclude only temperatures below −10 °C. */
function getRestrictionNotes(temperatureC: number): GuidelineNote[] {
  return temperatureC < -10
    ? citeGeneralInformation(
        9,
        'The times for freezing drizzle and light freezing rain are not valid when it is colder than −10 °C (14 °F), where this weather seldom occurs.',
      )
    : citeGeneralInformation(
        24,
        'When rain or drizzle is reported below 0 °C (32 °F), find out whether it is freezing. If so, it counts as freezing rain or freezing drizzle, and neither has a time when mixed with snow.',
      );
}

function getReasonNotes(
  query: HoldoverQuery,
  reason: Exclude<NoHoldoverReason, 'weatherNotCovered'>,
): GuidelineNote[] {
  const isAllowanceQuery = isIcePelletWeather(query.weather);
  switch (reason) {
    case 'temperatureOutOfRange':
      return [];
    case 'brandRequired':
      return isAllowanceQuery ? [...ALLOWANCE_FLUID_NOTES, ...BRAND_NOTES] : BRAND_NOTES;
    case 'mixtureNotListed':
      return citeGeneralInformation(
        9,
        'Protection does not scale with concentration, so neither a time nor a LOUT can be estimated for an untested mixture.',
      );
    case 'belowLout':
      return citeGeneralInformation(
        11,
        'Below its lowest operational use temperature (LOUT), a fluid is too close to freezing, or too thick to leave the wing during take-off.',
      );
    case 'fluidNotValidated':
      return ALLOWANCE_FLUID_NOTES;
    case 'noMatchingRow':
      return isAllowanceQuery ? ALLOWANCE_RANGE_NOTES : [];
    case 'rotationSpeedTooLow':
      return citeGeneralInformation(
        19,
        'Fluid that holds ice pellets needs speed to shear off. Allowance times require rotation at 100 kt or more, and at 115 kt or more where the table says so.',
      );
    case 'temperatureRestriction':
      return getRestrictionNotes(query.temperatureC);
  }
}

export function getNoHoldoverGuidance(query: HoldoverQuery, reason: NoHoldoverReason): Guidance {
  if (reason === 'weatherNotCovered') return getUncoveredWeatherGuidance(query);
  return { notes: getReasonNotes(query, reason), cautions: [] };
}
