import { COLD_SOAKED_WING_TEXT, LOUT_TEXT } from '../../holdover/notes/commonNotes';
import { citeTables, type Guidance } from '../../holdover/notes/guidelineNote';

const MAXIMUM_TEMPERATURE_TEXT =
  'Never heat the fluid beyond what its maker and the aircraft manufacturer recommend.';
const NOZZLE_TEMPERATURE_TEXT = 'Heated fluid should ideally leave the nozzle at 60 °C (140 °F) or hotter.';
const SKIN_TEMPERATURE_TEXT =
  'Radiation cooling, cold fuel or time in a hangar can leave the wing colder or warmer than the air. Look up the guidance for the contaminant that you have.';
const MISSING_BUFFER_TEXT =
  'De-icing with Type I that lacks the 10 °C (18 °F) buffer needs an approved procedure against refreezing before take-off.';
const THIN_COAT_TEXT =
  'Too little anti-icing fluid can cost much of the holdover time, most of all after a first step with Type I.';
const THICKENED_FLUID_LIMIT_TEXTS = [
  'The anti-icing fluid must not be used below its LOUT, nor a first-step fluid below its freezing point.',
  describeLout('7 °C (13 °F)'),
  'Below the coldest band of a holdover table there is no holdover time, even if the LOUT is colder still.',
];
const THICKENED_FLUID_CAUTION_TEXTS = [
  COLD_SOAKED_WING_TEXT,
  THIN_COAT_TEXT,
  MAXIMUM_TEMPERATURE_TEXT,
  SKIN_TEMPERATURE_TEXT,
  MISSING_BUFFER_TEXT,
];

function describeLout(bufferText: string): string {
  return `The LOUT is the warmer of two limits: the fluid’s freezing point plus ${bufferText}, and the coldest temperature at which it passed the aerodynamic test for your kind of aircraft.`;
}

export const TYPE_I_GUIDANCE: Guidance = {
  notes: citeTables(89, LOUT_TEXT),
  cautions: citeTables(
    89,
    'Type I holdover times depend on this procedure in every weather, active frost included.',
    'For a holdover time, water and mixtures must leave the nozzle at 60 °C (140 °F) or hotter. If you need no holdover time, that heat is still advised.',
    'Heat provides much of the protection. That is why clean surfaces must get at least another 1 l/m² (about 2 gal per 100 sq ft) of hot mixture, in one step as in two.',
    MAXIMUM_TEMPERATURE_TEXT,
    describeLout('10 °C (18 °F)'),
    SKIN_TEMPERATURE_TEXT,
    MISSING_BUFFER_TEXT,
  ),
};

export const TYPE_II_AND_IV_GUIDANCE: Guidance = {
  notes: citeTables(
    90,
    ...THICKENED_FLUID_LIMIT_TEXTS,
    'Where the LOUT rules out Types II and IV (Tables 59 and 61), consider Type I or III.',
  ),
  cautions: citeTables(90, ...THICKENED_FLUID_CAUTION_TEXTS, NOZZLE_TEMPERATURE_TEXT),
};

export const TYPE_III_GUIDANCE: Guidance = {
  notes: citeTables(
    91,
    ...THICKENED_FLUID_LIMIT_TEXTS,
    'Where Type III is ruled out (Table 60), consider Type I.',
    NOZZLE_TEMPERATURE_TEXT,
  ),
  cautions: citeTables(91, ...THICKENED_FLUID_CAUTION_TEXTS),
};
