import { findDuplicateRows } from '../dataset/csv/csvFile';
import { buildDatasetFile } from '../dataset/edition/buildDatasetFile';
import { HOLDOVER_FORMAT, type EditionRecords, type FluidRecord } from '../dataset/edition/editionFormat';
import { flattenDatasetFile } from '../dataset/edition/flattenDatasetFile';
import { describeFluid } from '../dataset/reportText';
import { throwIfProblems } from '../dataset/throwIfProblems';
import { CommandError } from '../runCommand';
import { collectTables } from './collectTables';
import { findPreviousFluid, isSameFluid } from './fluidNames';
import type { PdfPage } from './pdf/pdfText';
import type { PrintedTable, TableKind } from './printedTable';
import { readCoverPage } from './readCoverPage';
import { readAllowanceTable } from './tables/readAllowanceTable';
import { readFluidTables } from './tables/readFluidTables';
import { readFrostTable } from './tables/readFrostTable';
import { readHoldoverTable } from './tables/readHoldoverTable';
import { readValidationTable } from './tables/readValidationTable';
import { readVisibilityTable } from './tables/readVisibilityTable';

function getTablesOfKind(tables: PrintedTable[], kind: TableKind): PrintedTable[] {
  const matchingTables = tables.filter((table) => table.kind === kind);
  if (matchingTables.length === 0) throw new CommandError(`The PDF has no table of kind "${kind}"`);
  return matchingTables;
}

function extractFluids(
  tables: PrintedTable[],
  previousFluids: FluidRecord[],
): { fluids: FluidRecord[]; notices: string[] } {
  const listedFluids = readFluidTables(getTablesOfKind(tables, 'fluids'));
  const statuses = getTablesOfKind(tables, 'validationStatus').flatMap(readValidationTable);
  const notices = new Set<string>();

  const fluids = listedFluids.map((fluid) => {
    const previousFluid = findPreviousFluid(fluid, listedFluids, previousFluids);
    if (!previousFluid) notices.add(`New fluid: ${describeFluid(fluid)}`);
    return {
      ...fluid,
      fluid_id: previousFluid?.fluid_id ?? fluid.fluid_id,
      allowance_group: statuses.find((status) => isSameFluid(status, fluid))?.allowanceGroup ?? null,
    };
  });
  for (const status of statuses) {
    if (listedFluids.some((fluid) => isSameFluid(status, fluid))) continue;
    notices.add(
      `${status.location}: ${status.name} has a validation status but is in no fluid list, so it is omitted`,
    );
  }
  return { fluids, notices: [...notices] };
}

/** Reads and validates an edition. A fluid that is in `previousFluids` keeps its id. */
export function extractEdition(
  pages: PdfPage[],
  previousFluids: FluidRecord[],
): { records: EditionRecords; notices: string[] } {
  const edition = readCoverPage(pages[0]);
  const tables = collectTables(pages);
  const { fluids, notices } = extractFluids(tables, previousFluids);
  const holdoverTimes = [
    ...getTablesOfKind(tables, 'frost').flatMap(readFrostTable),
    ...getTablesOfKind(tables, 'holdover').flatMap((table) => readHoldoverTable(table, fluids)),
  ];
  throwIfProblems(findDuplicateRows(holdoverTimes, HOLDOVER_FORMAT));

  const file = buildDatasetFile({
    edition,
    fluids,
    holdoverTimes,
    degreeSpecificTimes: [],
    allowanceTimes: getTablesOfKind(tables, 'allowance').flatMap(readAllowanceTable),
    visibilities: getTablesOfKind(tables, 'visibility').flatMap(readVisibilityTable),
  });
  return { records: flattenDatasetFile(file), notices };
}
