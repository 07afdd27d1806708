import type { Dataset } from '../../dataset/createDataset';
import type { AllowanceTable, HoldoverTable } from '../../dataset/datasetFile';
import { isFrostTable } from '../../holdover/findTableCell';
import type { HoldoverQuery } from '../../holdover/holdoverTypes';
import { lookupHoldover } from '../../holdover/lookupHoldover';
import { getAllowanceTableGuidance } from '../../holdover/notes/allowanceTableGuidance';
import { DEGREE_SPECIFIC_NOTES } from '../../holdover/notes/commonNotes';
import { citeTables, type Guidance, type GuidelineNote } from '../../holdover/notes/guidelineNote';
import { getHoldoverTableGuidance } from '../../holdover/notes/holdoverTableGuidance';
import { createAllowanceGrid } from './allowanceGrid';
import { createDegreeSpecificGrid, createFrostGrids, createStandardGrid } from './holdoverGrids';
import { summarizeAllowanceTable, summarizeHoldoverTable, type TableSummary } from './tableCatalogue';
import type { TableGrid } from './tableGrid';

interface TablePage extends TableSummary, Guidance {
  grids: TableGrid[];
  hasDegreeSpecificGrid: boolean;
}

interface TablePageOptions {
  table: string;
  /** Highlights the cell that it reads, if that cell is in `table`. */
  query?: HoldoverQuery;
  /** Applies without a `query`. With one, the degree-specific grid is shown if the result came from it. */
  isDegreeSpecificAllowed: boolean;
}

/** A query whose result is in the table, and the grid that holds that result. */
interface Highlight {
  query: HoldoverQuery;
  isDegreeSpecific: boolean;
}

const OTHER_WEATHER_TEXT =
  'There is no holdover time where a cell is empty, nor in hail of any size, ice pellets, heavy snow, or freezing rain that is more than light.';

function getTableGuidance(table: HoldoverTable): Guidance {
  return getHoldoverTableGuidance({ ...table, weathers: table.columns.map((column) => column.weather) });
}

function removeDuplicateNotes(notes: GuidelineNote[]): GuidelineNote[] {
  return [...new Map(notes.map((note) => [note.text, note])).values()];
}

function findHighlight(dataset: Dataset, { table, query }: TablePageOptions): Highlight | null {
  if (!query) return null;
  const result = lookupHoldover(dataset, query);
  if (result.kind === 'noHoldover' || result.source.table !== table) return null;
  return { query, isDegreeSpecific: result.kind === 'holdover' && result.isDegreeSpecific };
}

function createAllowancePage(table: AllowanceTable, highlight: Highlight | null): TablePage {
  return {
    ...summarizeAllowanceTable(table),
    ...getAllowanceTableGuidance({
      ...table,
      fluidType: table.allowanceGroup === 'III' ? 'III' : 'IV',
      weathers: table.rows.map((row) => row.weather),
    }),
    grids: [createAllowanceGrid(table, highlight?.query ?? null)],
    hasDegreeSpecificGrid: false,
  };
}

function createFrostPage(dataset: Dataset, table: HoldoverTable, highlight: Highlight | null): TablePage {
  const parts = dataset.holdoverTables.filter((part) => part.table === table.table);
  return {
    ...summarizeHoldoverTable(dataset, table),
    notes: removeDuplicateNotes(parts.flatMap((part) => getTableGuidance(part).notes)),
    cautions: getTableGuidance(table).cautions,
    grids: createFrostGrids(parts, highlight?.query ?? null),
    hasDegreeSpecificGrid: false,
  };
}

function createStandardPage(dataset: Dataset, table: HoldoverTable, highlight: Highlight | null): TablePage {
  const { notes, cautions } = getTableGuidance(table);
  return {
    ...summarizeHoldoverTable(dataset, table),
    notes: [...citeTables(table.page, OTHER_WEATHER_TEXT), ...notes],
    cautions,
    grids: [createStandardGrid(table, highlight && !highlight.isDegreeSpecific ? highlight.query : null)],
    hasDegreeSpecificGrid: false,
  };
}

function addDegreeSpecificGrid(dataset: Dataset, page: TablePage, highlight: Highlight | null): TablePage {
  const table = dataset.degreeSpecificTables.find(({ standardTable }) => standardTable === page.table);
  if (!table) return page;
  return {
    ...page,
    notes: [...DEGREE_SPECIFIC_NOTES, ...page.notes],
    grids: [createDegreeSpecificGrid(table, highlight?.query ?? null), ...page.grids],
    hasDegreeSpecificGrid: true,
  };
}

/** Returns the grids, notes and cautions of one printed table, or null when `dataset` has no such table. */
export function getTablePage(dataset: Dataset, options: TablePageOptions): TablePage | null {
  const highlight = findHighlight(dataset, options);
  const allowanceTable = dataset.allowanceTables.find(({ table }) => table === options.table);
  if (allowanceTable) return createAllowancePage(allowanceTable, highlight);

  const holdoverTable = dataset.holdoverTables.find(({ table }) => table === options.table);
  if (!holdoverTable) return null;
  if (isFrostTable(holdoverTable)) return createFrostPage(dataset, holdoverTable, highlight);

  const page = createStandardPage(dataset, holdoverTable, highlight);
  const showsDegreeSpecificGrid = highlight?.isDegreeSpecific ?? options.isDegreeSpecificAllowed;
  return showsDegreeSpecificGrid ? addDegreeSpecificGrid(dataset, page, highlight) : page;
}
