import { getTemperatureBand, isInBand } from '../../dataset/temperatureBand';
import type { FluidType } from '../../dataset/vocabulary';
import type { Guidance } from '../../holdover/notes/guidelineNote';
import { TYPE_I_GUIDANCE, TYPE_II_AND_IV_GUIDANCE, TYPE_III_GUIDANCE } from './applicationGuidance';
import {
  createTypeIIAndIVSteps,
  createTypeIIISteps,
  createTypeISteps,
  type ApplicationMethod,
  type ApplicationRow,
  type ApplicationStep,
  type StepsByMethod,
} from './applicationSteps';

interface ApplicationSource {
  table: string;
  page: string;
  fluidTypes: FluidType[];
  guidance: Guidance;
}

interface ApplicationTable extends ApplicationSource {
  rows: ApplicationRow[];
  createSteps: (row: ApplicationRow) => StepsByMethod;
}

/** One method in one temperature band of an application table. */
export interface ApplicationGuideline extends ApplicationSource, ApplicationRow {
  id: string;
  method: ApplicationMethod;
  steps: ApplicationStep[];
}

/** null matches every value. */
interface ApplicationFilter {
  method: ApplicationMethod | null;
  fluidType: FluidType | null;
  /** One of `APPLICATION_FILTER_BANDS`. */
  band: string | null;
}

export const APPLICATION_METHODS: ApplicationMethod[] = ['oneStep', 'twoStep'];
export const APPLICATION_METHOD_LABELS: Record<ApplicationMethod, string> = {
  oneStep: 'One-step',
  twoStep: 'Two-step',
};

/** Split at every limit of the three tables, so that each band lies within exactly one row of each table. */
export const APPLICATION_FILTER_BANDS = [
  'at or above 0',
  'below 0 to -3',
  'below -3 to -10',
  'below -10 to -14',
  'below -14',
];

function createThickenedFluidRows(dilutionLimitC: number): ApplicationRow[] {
  return [
    { band: 'at or above 0', mixtures: ['100/0', '75/25', '50/50'] },
    { band: 'below 0 to -3', mixtures: ['100/0', '75/25', '50/50'] },
    { band: `below -3 to ${dilutionLimitC}`, mixtures: ['100/0', '75/25'] },
    { band: `below ${dilutionLimitC}`, mixtures: ['100/0'] },
  ];
}

const APPLICATION_TABLES: ApplicationTable[] = [
  {
    table: '63',
    page: '89',
    fluidTypes: ['I'],
    guidance: TYPE_I_GUIDANCE,
    rows: [
      { band: 'at or above 0', mixtures: [] },
      { band: 'below 0', mixtures: [] },
    ],
    createSteps: createTypeISteps,
  },
  {
    table: '64',
    page: '90',
    fluidTypes: ['II', 'IV'],
    guidance: TYPE_II_AND_IV_GUIDANCE,
    rows: createThickenedFluidRows(-14),
    createSteps: createTypeIIAndIVSteps,
  },
  {
    table: '65',
    page: '91',
    fluidTypes: ['III'],
    guidance: TYPE_III_GUIDANCE,
    rows: createThickenedFluidRows(-10),
    createSteps: createTypeIIISteps,
  },
];

export const APPLICATION_GUIDELINES: ApplicationGuideline[] = APPLICATION_TABLES.flatMap(
  ({ rows, createSteps, ...source }) =>
    rows.flatMap((row, rowIndex) =>
      APPLICATION_METHODS.map((method) => ({
        ...source,
        ...row,
        id: `${source.table}-${rowIndex}-${method}`,
        method,
        steps: createSteps(row)[method],
      })),
    ),
);

function getTemperatureWithin(bandText: string): number {
  const band = getTemperatureBand(bandText);
  return band.includesColdLimit ? band.coldLimitC : band.warmLimitC - 1;
}

export function filterApplicationGuidelines({
  method,
  fluidType,
  band,
}: ApplicationFilter): ApplicationGuideline[] {
  return APPLICATION_GUIDELINES.filter(
    (guideline) =>
      (method === null || guideline.method === method) &&
      (fluidType === null || guideline.fluidTypes.includes(fluidType)) &&
      (band === null || isInBand(guideline.band, getTemperatureWithin(band))),
  );
}

/** Returns for example "Type II or IV". */
export function formatFluidTypes({ fluidTypes }: ApplicationGuideline): string {
  return `Type ${fluidTypes.join(' or ')}`;
}
