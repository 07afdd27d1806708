import { getTemperatureBand } from '../../../src/services/dataset/temperatureBand';
import {
  FLUID_TYPES,
  HOLDOVER_WEATHERS,
  ICE_PELLET_WEATHERS,
  INTENSITIES,
  LIGHTINGS,
  MIXTURES,
  SPEED_CLASSES,
  WING_SURFACES,
} from '../../../src/services/dataset/vocabulary';
import type { DegreeSpecificRecord, EditionRecords, HoldoverRecord } from './editionFormat';

type SortKey = string | number;

/** Orders "2" before "10", and both before "Adj-1". */
const COLLATOR = new Intl.Collator('en', { numeric: true });

function compareKeys(firstKeys: SortKey[], secondKeys: SortKey[]): number {
  const index = firstKeys.findIndex((key, keyIndex) => key !== secondKeys[keyIndex]);
  if (index === -1) return 0;
  const [first, second] = [firstKeys[index], secondKeys[index]];
  return typeof first === 'number' ? first - Number(second) : COLLATOR.compare(String(first), String(second));
}

function sortBy<Item>(items: Item[], getKeys: (item: Item) => SortKey[]): Item[] {
  return items.toSorted((first, second) => compareKeys(getKeys(first), getKeys(second)));
}

function getRank(values: readonly (string | null)[], value: string | null): number {
  return values.indexOf(value);
}

function getWarmLimitC(record: { temperature_band_c: string }): number {
  return getTemperatureBand(record.temperature_band_c).warmLimitC;
}

export function sortByPrintedColumn<Item extends HoldoverRecord | DegreeSpecificRecord>(
  records: Item[],
): Item[] {
  return sortBy(records, ({ weather, intensity }) => [
    getRank(HOLDOVER_WEATHERS, weather),
    getRank(INTENSITIES, intensity),
  ]);
}

/** Sorts tables and rows as the guidelines print them, so that the order of the CSV rows has no effect. */
export function sortRecords(records: EditionRecords): EditionRecords {
  return {
    edition: records.edition,
    fluids: sortBy(records.fluids, (record) => [
      getRank(FLUID_TYPES, record.fluid_type),
      record.manufacturer,
      record.name,
      record.fluid_id,
      getRank(MIXTURES, record.mixture),
    ]),
    holdoverTimes: sortBy(sortByPrintedColumn(records.holdoverTimes), (record) => [
      record.table,
      getRank(FLUID_TYPES, record.fluid_type),
      record.fluid_id ?? '',
      record.flaps,
      getRank(WING_SURFACES, record.wing_surface),
      getRank(SPEED_CLASSES, record.speed_class),
      -getWarmLimitC(record),
      getRank(MIXTURES, record.mixture),
    ]),
    degreeSpecificTimes: sortBy(sortByPrintedColumn(records.degreeSpecificTimes), (record) => [
      record.standard_table,
      getRank(MIXTURES, record.mixture),
      -record.temperature_c,
    ]),
    allowanceTimes: sortBy(records.allowanceTimes, (record) => [
      record.table,
      getRank(INTENSITIES, record.intensity),
      getRank(ICE_PELLET_WEATHERS, record.weather),
      -getWarmLimitC(record),
    ]),
    visibilities: sortBy(records.visibilities, (record) => [
      record.max_visibility_m ?? Infinity,
      getRank(LIGHTINGS, record.lighting),
      getWarmLimitC(record),
    ]),
  };
}
