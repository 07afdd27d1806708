import { z } from 'zod';
import type { Dataset } from '../../../src/services/dataset/createDataset';
import { FIELD_SCHEMAS } from '../../../src/services/dataset/datasetFileSchema';
import {
  AUTHORITIES,
  ROTATION_SPEEDS,
  WEATHERS,
  WING_SURFACES,
  type Authority,
} from '../../../src/services/dataset/vocabulary';
import { NO_HOLDOVER_REASONS, type HoldoverQuery } from '../../../src/services/holdover/holdoverTypes';
import { allowEmpty, createDecimalCell, createEnumCell } from '../csv/cellSchemas';
import { readCsvFile } from '../csv/csvFile';
import { HOLDOVER_FORMAT } from '../edition/editionFormat';
import { compareLookup, createOutcome, type ExpectedResult, type RowOutcome } from './rowOutcome';

const holdoverCells = HOLDOVER_FORMAT.schema.shape;
const booleanCell = createEnumCell(['true', 'false']).transform((text) => text === 'true');

export const WORKED_CASE_FORMAT = {
  fileName: 'worked-cases.csv',
  schema: z.object({
    case: FIELD_SCHEMAS.text,
    authority: createEnumCell(AUTHORITIES),
    weather: createEnumCell(WEATHERS),
    intensity: holdoverCells.intensity,
    temperature_c: createDecimalCell(z.number()),
    fluid_type: holdoverCells.fluid_type,
    fluid_id: holdoverCells.fluid_id,
    mixture: holdoverCells.mixture,
    flaps: holdoverCells.flaps,
    wing_surface: createEnumCell(WING_SURFACES),
    rotation_speed: createEnumCell(ROTATION_SPEEDS),
    is_degree_specific_allowed: booleanCell,
    expected_kind: createEnumCell(['holdover', 'allowance', 'noHoldover']),
    expected_reason: allowEmpty(createEnumCell(NO_HOLDOVER_REASONS)),
    expected_min_minutes: allowEmpty(holdoverCells.min_minutes),
    expected_max_minutes: allowEmpty(holdoverCells.max_minutes),
    expected_table: allowEmpty(holdoverCells.table),
    expected_is_degree_specific: allowEmpty(booleanCell),
  }),
  keyColumns: ['case'],
} as const;

type WorkedCase = z.output<typeof WORKED_CASE_FORMAT.schema>;

function createQuery(workedCase: WorkedCase): HoldoverQuery {
  return {
    weather: workedCase.weather,
    intensity: workedCase.intensity,
    temperatureC: workedCase.temperature_c,
    fluidType: workedCase.fluid_type,
    fluidId: workedCase.fluid_id,
    mixture: workedCase.mixture,
    flaps: workedCase.flaps,
    wingSurface: workedCase.wing_surface,
    rotationSpeed: workedCase.rotation_speed,
    isDegreeSpecificAllowed: workedCase.is_degree_specific_allowed,
  };
}

function getExpectedResult(workedCase: WorkedCase): ExpectedResult {
  const { expected_kind: kind, expected_table: table } = workedCase;
  if (kind === 'noHoldover') return { kind, reason: workedCase.expected_reason };
  if (kind === 'allowance') return { kind, table, allowanceMinutes: workedCase.expected_min_minutes };
  return {
    kind,
    table,
    minMinutes: workedCase.expected_min_minutes,
    maxMinutes: workedCase.expected_max_minutes,
    isDegreeSpecific: workedCase.expected_is_degree_specific,
  };
}

export function verifyWorkedCases(
  directory: string,
  loadDataset: (authority: Authority) => Dataset,
): RowOutcome[] {
  return readCsvFile(directory, WORKED_CASE_FORMAT).map((workedCase) => {
    const dataset = loadDataset(workedCase.authority);
    const comparison = compareLookup(dataset, createQuery(workedCase), getExpectedResult(workedCase));
    return createOutcome(workedCase.location, [comparison]);
  });
}
