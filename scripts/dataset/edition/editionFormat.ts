import { z } from 'zod';
import type { Edition } from '../../../src/services/dataset/datasetFile';
import { FIELD_SCHEMAS } from '../../../src/services/dataset/datasetFileSchema';
import {
  ALLOWANCE_GROUPS,
  FLAP_SETTINGS,
  FLUID_TYPES,
  HOLDOVER_WEATHERS,
  ICE_PELLET_WEATHERS,
  INTENSITIES,
  LIGHTINGS,
  MIXTURES,
  RESTRICTIONS,
  SPEED_CLASSES,
  WING_SURFACES,
} from '../../../src/services/dataset/vocabulary';
import {
  allowEmpty,
  createDecimalCell,
  createEnumCell,
  createIntegerCell,
  createLowerCaseCell,
} from '../csv/cellSchemas';
import type { Located } from '../csv/csvFile';

const textCell = FIELD_SCHEMAS.text;
const numberCell = createIntegerCell(z.number());
/** A spreadsheet may save the table or page number 9 as "9.0" or "9E+00". */
const labelCell = textCell.overwrite((text) => String(numberCell.safeParse(text).data ?? text));
const tableCell = labelCell
  .overwrite(normalizeTableNumber)
  .regex(/^(Adj-)?\d+$/, 'expected a table number such as 20 or Adj-20');
const pageCell = labelCell.toUpperCase().regex(/^([A-Z]-)?\d+$/, 'expected a page number such as 33 or A-28');
const fluidIdCell = createLowerCaseCell(FIELD_SCHEMAS.fluidId);
const fluidTypeCell = createEnumCell(FLUID_TYPES);
const flapsCell = createEnumCell(FLAP_SETTINGS);
const speedClassCell = allowEmpty(createEnumCell(SPEED_CLASSES));
const intensityCell = createEnumCell(INTENSITIES);
const bandCell = createLowerCaseCell(FIELD_SCHEMAS.band);
const minutesCell = createIntegerCell(FIELD_SCHEMAS.minutes);
const loutCell = allowEmpty(createDecimalCell(FIELD_SCHEMAS.loutC));

export function normalizeTableNumber(text: string): string {
  return text.replace(/^adj-/i, 'Adj-');
}

export const EDITION_FILE_NAME = 'edition.json';

export const HOLDOVER_FORMAT = {
  fileName: 'holdover-times.csv',
  schema: z.object({
    table: tableCell,
    page: pageCell,
    fluid_type: fluidTypeCell,
    fluid_id: allowEmpty(fluidIdCell),
    flaps: flapsCell,
    wing_surface: allowEmpty(createEnumCell(WING_SURFACES)),
    speed_class: speedClassCell,
    mixture: allowEmpty(createEnumCell(MIXTURES)),
    weather: createEnumCell(HOLDOVER_WEATHERS),
    intensity: allowEmpty(intensityCell),
    temperature_band_c: bandCell,
    min_minutes: minutesCell,
    max_minutes: minutesCell,
    restriction: allowEmpty(createEnumCell(RESTRICTIONS)),
  }),
  keyColumns: [
    'fluid_type',
    'fluid_id',
    'flaps',
    'wing_surface',
    'speed_class',
    'mixture',
    'weather',
    'intensity',
    'temperature_band_c',
  ],
} as const;

export const DEGREE_SPECIFIC_FORMAT = {
  fileName: 'degree-specific-times.csv',
  schema: z.object({
    standard_table: tableCell,
    fluid_type: fluidTypeCell,
    fluid_id: allowEmpty(fluidIdCell),
    flaps: flapsCell,
    speed_class: speedClassCell,
    mixture: createEnumCell(MIXTURES),
    weather: createEnumCell(HOLDOVER_WEATHERS),
    intensity: allowEmpty(intensityCell),
    temperature_c: createIntegerCell(FIELD_SCHEMAS.temperatureC),
    min_minutes: minutesCell,
    max_minutes: minutesCell,
  }),
  keyColumns: [
    'fluid_type',
    'fluid_id',
    'flaps',
    'speed_class',
    'mixture',
    'weather',
    'intensity',
    'temperature_c',
  ],
} as const;

export const ALLOWANCE_FORMAT = {
  fileName: 'allowance-times.csv',
  schema: z.object({
    table: tableCell,
    page: pageCell,
    allowance_group: createEnumCell(ALLOWANCE_GROUPS),
    flaps: flapsCell,
    weather: createEnumCell(ICE_PELLET_WEATHERS),
    intensity: intensityCell,
    temperature_band_c: bandCell,
    min_rotation_speed_kt: createIntegerCell(FIELD_SCHEMAS.minRotationSpeedKt),
    minutes: minutesCell,
  }),
  keyColumns: ['allowance_group', 'flaps', 'weather', 'intensity', 'temperature_band_c'],
} as const;

export const FLUID_FORMAT = {
  fileName: 'fluids.csv',
  schema: z.object({
    fluid_id: fluidIdCell,
    fluid_type: fluidTypeCell,
    manufacturer: textCell,
    name: textCell,
    glycol: textCell.toUpperCase(),
    test_expiry_date: allowEmpty(FIELD_SCHEMAS.date),
    mixture: createLowerCaseCell(textCell),
    lout_low_speed_c: loutCell,
    lout_middle_speed_c: loutCell,
    lout_high_speed_c: loutCell,
    allowance_group: allowEmpty(createEnumCell(ALLOWANCE_GROUPS)),
  }),
  keyColumns: ['fluid_id', 'mixture'],
  dateColumn: 'test_expiry_date',
} as const;

export const VISIBILITY_FORMAT = {
  fileName: 'snow-visibility.csv',
  schema: z.object({
    table: tableCell,
    page: pageCell,
    lighting: createEnumCell(LIGHTINGS),
    temperature_band_c: bandCell,
    max_visibility_sm: allowEmpty(createDecimalCell(FIELD_SCHEMAS.visibilitySm)),
    max_visibility_m: allowEmpty(createIntegerCell(FIELD_SCHEMAS.visibilityM)),
    intensity: intensityCell,
  }),
  keyColumns: ['lighting', 'temperature_band_c', 'max_visibility_m'],
} as const;

export type HoldoverRecord = Located<z.output<typeof HOLDOVER_FORMAT.schema>>;
export type DegreeSpecificRecord = Located<z.output<typeof DEGREE_SPECIFIC_FORMAT.schema>>;
export type AllowanceRecord = Located<z.output<typeof ALLOWANCE_FORMAT.schema>>;
export type FluidRecord = Located<z.output<typeof FLUID_FORMAT.schema>>;
export type VisibilityRecord = Located<z.output<typeof VISIBILITY_FORMAT.schema>>;

/** The content of an edition directory, with one record per CSV row. */
export interface EditionRecords {
  edition: Edition;
  fluids: FluidRecord[];
  holdoverTimes: HoldoverRecord[];
  /** Empty when the directory has no file of degree-specific times. */
  degreeSpecificTimes: DegreeSpecificRecord[];
  allowanceTimes: AllowanceRecord[];
  visibilities: VisibilityRecord[];
}
