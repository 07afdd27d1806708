import type { TableColumn } from '../../../src/services/dataset/datasetFile';
import { SPEED_CLASSES, WING_SURFACES } from '../../../src/services/dataset/vocabulary';
import type { FluidRecord, HoldoverRecord } from '../../dataset/edition/editionFormat';
import { findFluidByBrandTitle } from '../fluidNames';
import { throwInTable, type PrintedTable } from '../printedTable';
import { readTimeGrid } from './readTimeGrid';
import { readFluidType } from './tableCells';

type TitleValues = Pick<HoldoverRecord, 'fluid_type' | 'fluid_id' | 'wing_surface' | 'speed_class'>;

const TITLE_PATTERNS = [
  /^GENERIC HOLDOVER TIMES FOR SAE TYPE [IV]+ FLUIDS$/,
  /^HOLDOVER TIMES FOR SAE TYPE I FLUID ON .* OF (?<surface>ALUMINUM|COMPOSITE)S?$/,
  /^TYPE [IV]+ HOLDOVER TIMES FOR (?<brand>.+?)(?: APPLIED UNHEATED . (?<speed>LOW|MIDDLE|HIGH) SPEED RAMP TEST)?$/,
];

const COLUMNS_BY_HEADING: Record<string, TableColumn> = {
  'freezing fog, freezing mist, or ice crystals': { weather: 'freezingFog', intensity: null },
  'snow mixed with freezing fog': { weather: 'snowWithFreezingFog', intensity: null },
  'snow, snow grains or snow pellets': { weather: 'snow', intensity: null },
  'very light snow, snow grains or snow pellets': { weather: 'snow', intensity: 'veryLight' },
  'light snow, snow grains or snow pellets': { weather: 'snow', intensity: 'light' },
  'moderate snow, snow grains or snow pellets': { weather: 'snow', intensity: 'moderate' },
  'freezing drizzle': { weather: 'freezingDrizzle', intensity: null },
  'light freezing rain': { weather: 'freezingRain', intensity: 'light' },
  'moderate snow mixed with rain': { weather: 'snowWithRain', intensity: 'moderate' },
  'rain on cold-soaked wing': { weather: 'rainOnColdSoakedWing', intensity: null },
};

function readTitle(table: PrintedTable, fluids: FluidRecord[]): TitleValues {
  const title = table.title.text;
  const match = TITLE_PATTERNS.map((pattern) => pattern.exec(title)).find(Boolean);
  if (!match) throwInTable(table, 'unknown table', title);

  const { brand, surface, speed } = match.groups ?? {};
  const fluidType = readFluidType(table, title);
  const fluid = brand ? findFluidByBrandTitle(fluids, fluidType, brand) : undefined;
  if (brand && !fluid) throwInTable(table, 'table of a fluid that is not listed', title);
  return {
    fluid_type: fluidType,
    fluid_id: fluid?.fluid_id ?? null,
    wing_surface: WING_SURFACES.find((value) => value.toUpperCase() === surface) ?? null,
    speed_class: SPEED_CLASSES.find((value) => value.toUpperCase() === speed) ?? null,
  };
}

export function readHoldoverTable(table: PrintedTable, fluids: FluidRecord[]): HoldoverRecord[] {
  const tableValues = { ...table.source, flaps: table.flaps, ...readTitle(table, fluids) };
  return readTimeGrid(table, COLUMNS_BY_HEADING).map((time) => ({ ...tableValues, ...time }));
}
