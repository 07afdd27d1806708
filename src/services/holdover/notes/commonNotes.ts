import type { FlapSetting, FluidType } from '../../dataset/vocabulary';
import { citeGeneralInformation, citeTables, type GuidelineNote } from './guidelineNote';

export const LOUT_TEXT = 'Do not use the fluid below its lowest operational use temperature (LOUT).';

export const COLD_SOAKED_WING_TEXT =
  'Frost or ice under the wing near the fuel tank is the sign of a cold-soaked wing. Do not anti-ice such a wing with a 50/50 mixture: it can freeze there.';

/** The cautions that every section of the tables prints. */
export const GENERAL_CAUTION_TEXTS = [
  'Use these times only to plan the departure, together with the pre-take-off checks.',
  'Fluid sprayed on the ground gives no protection against icing in flight.',
  'You remain responsible for how you apply these figures.',
];

/** The three conditions on which every Type I holdover time depends, frost included. */
export const TYPE_I_APPLICATION_NOTES = citeTables(
  89,
  'A Type I mixture must leave the nozzle at 60 °C (140 °F) or hotter.',
  'Once the surfaces are clean, they must get at least another 1 l/m² (about 2 gal per 100 sq ft) of hot Type I mixture.',
  'A Type I mixture’s freezing point must lie 10 °C (18 °F) or more below the outside air temperature.',
);

export const DEGREE_SPECIFIC_NOTES = [
  ...citeGeneralInformation(
    34,
    'A degree-specific time holds for one temperature only. Confirm at take-off that the temperature and weather are still current.',
  ),
  ...citeGeneralInformation(
    32,
    'Degree-specific times cover undiluted Type II, III and IV fluids in snow. As a margin, each is calculated for 1 °C colder than its listed temperature.',
  ),
  ...citeGeneralInformation(
    33,
    'Every note and caution of the standard table also binds its degree-specific times.',
  ),
];

const EXTENDED_FLAPS_NOTES = citeTables(
  'A-1',
  'These times are 76 % of the standard ones, for flaps or slats extended before the treatment. The standard times apply if you extend them as late before departure as is safe.',
  'Selecting take-off flaps late in the taxi raises the risk of a wrong configuration. Verify it before take-off, and follow the aircraft manufacturer’s procedure for flaps and slats.',
);

export function getFlapNotes(flaps: FlapSetting): GuidelineNote[] {
  return flaps === 'extended' ? EXTENDED_FLAPS_NOTES : [];
}

/** The table that lists the tested fluids of each type, and its pages. */
export const FLUID_LIST_SOURCES: Record<FluidType, { table: string; pages: string }> = {
  I: { table: '58', pages: 'pp. 75–78' },
  II: { table: '59', pages: 'pp. 79–80' },
  III: { table: '60', pages: 'p. 81' },
  IV: { table: '61', pages: 'pp. 82–86' },
};
