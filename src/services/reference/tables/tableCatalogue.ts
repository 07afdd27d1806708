import { WING_SURFACE_LABELS } from '../../aircraft/aircraft';
import type { Dataset } from '../../dataset/createDataset';
import type { AllowanceTable, Fluid, HoldoverTable } from '../../dataset/datasetFile';
import type { AllowanceGroup, FlapSetting } from '../../dataset/vocabulary';
import { isFrostTable } from '../../holdover/findTableCell';
import { getBrandName } from '../../fluids/fluidSelection';
import type { TableSource } from '../../holdover/holdoverTypes';

export interface TableSummary extends TableSource {
  title: string;
  /** The section of the printed document. */
  section: string;
  flaps: FlapSetting;
  manufacturer: string | null;
}

export const ALLOWANCE_GROUP_LABELS: Record<AllowanceGroup, string> = {
  III: 'Type III',
  'IV-EG': 'Type IV EG',
  'IV-PG': 'Type IV PG',
};

function formatHoldoverTableTitle(dataset: Dataset, table: HoldoverTable): string {
  if (isFrostTable(table)) return 'Active frost, all fluid types';
  if (table.wingSurface) return `Type I on ${WING_SURFACE_LABELS[table.wingSurface].toLowerCase()}`;

  const fluidName = getBrandName(dataset, table.fluidId) ?? `Type ${table.fluidType} generic`;
  return table.speedClass ? `${fluidName}, ${table.speedClass} speed` : fluidName;
}

export function summarizeHoldoverTable(dataset: Dataset, table: HoldoverTable): TableSummary {
  const fluid = table.fluidId === null ? undefined : dataset.fluidsById.get(table.fluidId);
  return {
    table: table.table,
    page: table.page,
    title: formatHoldoverTableTitle(dataset, table),
    section: isFrostTable(table) ? 'Frost' : `Type ${table.fluidType}`,
    flaps: table.flaps,
    manufacturer: fluid?.manufacturer ?? null,
  };
}

export function summarizeAllowanceTable({
  table,
  page,
  flaps,
  allowanceGroup,
}: AllowanceTable): TableSummary {
  const title = `${ALLOWANCE_GROUP_LABELS[allowanceGroup]} allowance times`;
  return { table, page, title, section: 'Ice pellets and small hail', flaps, manufacturer: null };
}

/** Returns one summary per printed table. The frost table is stored in parts that share its number. */
export function listTables(dataset: Dataset): TableSummary[] {
  const holdoverTablesByNumber = new Map(dataset.holdoverTables.map((table) => [table.table, table]));
  return [
    ...[...holdoverTablesByNumber.values()].map((table) => summarizeHoldoverTable(dataset, table)),
    ...dataset.allowanceTables.map(summarizeAllowanceTable),
  ];
}

/** Returns the precipitation and allowance tables that apply to `fluid`. Type I has generic tables only. */
export function listFluidTables(dataset: Dataset, fluid: Fluid): TableSummary[] {
  const holdoverTables = dataset.holdoverTablesByKey.get(fluid.type === 'I' ? fluid.type : fluid.id) ?? [];
  return [
    ...holdoverTables
      .filter((table) => !isFrostTable(table))
      .map((table) => summarizeHoldoverTable(dataset, table)),
    ...dataset.allowanceTables
      .filter((table) => table.allowanceGroup === fluid.allowanceGroup)
      .map(summarizeAllowanceTable),
  ];
}
