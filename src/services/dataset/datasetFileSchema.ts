import { z } from 'zod';
import type { DatasetFile } from './datasetFile';
import { parseTemperatureBand } from './temperatureBand';
import {
  ALLOWANCE_GROUPS,
  FLAP_SETTINGS,
  FLUID_TYPES,
  HOLDOVER_WEATHERS,
  ICE_PELLET_WEATHERS,
  INTENSITIES,
  LIGHTINGS,
  MIXTURES,
  PUBLISHERS,
  RESTRICTIONS,
  SPEED_CLASSES,
  WING_SURFACES,
} from './vocabulary';

function createRangeSchema(min: number, max: number): z.ZodNumber {
  const message = `expected a number from ${min} to ${max}`;
  return z.number().min(min, message).max(max, message);
}

function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return createRangeSchema(min, max).int('expected a whole number');
}

/** The rules for single values, shared with the CSV importer. The ranges catch a lost sign or separator. */
export const FIELD_SCHEMAS = {
  text: z.string().min(1, 'expected a value').max(200, 'expected at most 200 characters'),
  fluidId: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lower-case letters, digits and hyphens'),
  date: z.iso.date('expected a date as YYYY-MM-DD'),
  band: z
    .string()
    .refine(
      (bandText) => parseTemperatureBand(bandText) !== null,
      'expected a temperature band such as "at or above -3", "below -3 to -8" or "below -25"',
    ),
  minutes: createIntegerSchema(0, 1440),
  loutC: createRangeSchema(-70, 0),
  temperatureC: createIntegerSchema(-70, 10),
  minRotationSpeedKt: z.number().refine((speedKt) => [100, 115].includes(speedKt), 'expected 100 or 115'),
  visibilitySm: createRangeSchema(0.05, 10).multipleOf(
    1 / 16,
    'expected an unrounded multiple of 1/16, such as 1.125',
  ),
  visibilityM: createIntegerSchema(50, 16_000),
};

const { text, fluidId, date, band, minutes } = FIELD_SCHEMAS;

export const EDITION_SCHEMA = z.object({
  publisher: z.enum(PUBLISHERS),
  season: z.string().regex(/^\d{4}-\d{4}$/, 'expected a season such as "2026-2027"'),
  version: text,
  publishedAt: date,
  validUntil: date,
  sourceUrl: z.string().regex(/^https:\/\/\S+$/, 'expected an https URL'),
});

const loutSchema = FIELD_SCHEMAS.loutC.nullable();

const listingSchema = z.object({
  mixture: text,
  loutC: z.object({ low: loutSchema, middle: loutSchema, high: loutSchema }),
});

const fluidSchema = z.object({
  id: fluidId,
  type: z.enum(FLUID_TYPES),
  manufacturer: text,
  name: text,
  glycol: text,
  testExpiryDate: date.nullable(),
  allowanceGroup: z.enum(ALLOWANCE_GROUPS).nullable(),
  listings: z.array(listingSchema).min(1),
});

const columnSchema = z.object({
  weather: z.enum(HOLDOVER_WEATHERS),
  intensity: z.enum(INTENSITIES).nullable(),
});

const timeTableSchema = z.object({
  fluidType: z.enum(FLUID_TYPES),
  fluidId: fluidId.nullable(),
  flaps: z.enum(FLAP_SETTINGS),
  speedClass: z.enum(SPEED_CLASSES).nullable(),
  columns: z.array(columnSchema).min(1),
});

const holdoverRowSchema = z.object({
  band,
  mixture: z.enum(MIXTURES).nullable(),
  cells: z.array(z.tuple([minutes, minutes, z.enum(RESTRICTIONS).optional()]).nullable()),
});

const holdoverTableSchema = timeTableSchema.extend({
  table: text,
  page: text,
  wingSurface: z.enum(WING_SURFACES).nullable(),
  rows: z.array(holdoverRowSchema).min(1),
});

const degreeSpecificRowSchema = z.object({
  temperatureC: FIELD_SCHEMAS.temperatureC,
  cells: z.array(z.tuple([minutes, minutes]).nullable()),
});

const degreeSpecificTableSchema = timeTableSchema.extend({
  standardTable: text,
  mixture: z.enum(MIXTURES),
  rows: z.array(degreeSpecificRowSchema).min(1),
});

const allowanceRowSchema = z.object({
  weather: z.enum(ICE_PELLET_WEATHERS),
  intensity: z.enum(INTENSITIES),
  band,
  minRotationSpeedKt: FIELD_SCHEMAS.minRotationSpeedKt,
  minutes,
});

const allowanceTableSchema = z.object({
  table: text,
  page: text,
  allowanceGroup: z.enum(ALLOWANCE_GROUPS),
  flaps: z.enum(FLAP_SETTINGS),
  rows: z.array(allowanceRowSchema).min(1),
});

const visibilityRowSchema = z.object({
  lighting: z.enum(LIGHTINGS),
  band,
  maxVisibilitySm: FIELD_SCHEMAS.visibilitySm.nullable(),
  maxVisibilityM: FIELD_SCHEMAS.visibilityM.nullable(),
  intensity: z.enum(INTENSITIES),
});

/** Compiled, because a downloaded file has thousands of cells and is validated at each launch. */
export const DATASET_FILE_SCHEMA: z.ZodType<DatasetFile> = z.compile(
  z.object({
    edition: EDITION_SCHEMA,
    loutBufferC: createRangeSchema(0, 20),
    fluids: z.array(fluidSchema).min(1),
    holdoverTables: z.array(holdoverTableSchema).min(1),
    degreeSpecificTables: z.array(degreeSpecificTableSchema),
    allowanceTables: z.array(allowanceTableSchema),
    visibilityTable: z.object({ table: text, page: text, rows: z.array(visibilityRowSchema) }),
  }),
);
