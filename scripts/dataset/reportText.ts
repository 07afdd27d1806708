import type { EditionRecords, FluidRecord } from './edition/editionFormat';

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeFluid(fluid: FluidRecord): string {
  return `Type ${fluid.fluid_type} ${fluid.manufacturer} ${fluid.name} (${fluid.fluid_id})`;
}

export function summarizeEdition(records: EditionRecords): string {
  const { publisher, season, version } = records.edition;
  const counts = [
    formatCount(new Set(records.fluids.map((record) => record.fluid_id)).size, 'fluid'),
    formatCount(records.holdoverTimes.length, 'holdover time'),
    formatCount(records.degreeSpecificTimes.length, 'degree-specific time'),
    formatCount(records.allowanceTimes.length, 'allowance time'),
    formatCount(records.visibilities.length, 'visibility cell'),
  ];
  return `${publisher} ${season}, ${version}: ${counts.join(', ')}`;
}
