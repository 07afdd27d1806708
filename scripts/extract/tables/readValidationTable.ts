import type { AllowanceGroup } from '../../../src/services/dataset/vocabulary';
import type { FluidIdentity } from '../fluidNames';
import { throwInTable, type PrintedTable } from '../printedTable';
import { findColumn, joinCellTexts, readFluidType } from './tableCells';

interface ValidationStatus extends FluidIdentity {
  location: string;
  allowanceGroup: AllowanceGroup | null;
}

const SECTION_PATTERN = /^Type [IV]+( [EP]G)? Fluids$/;

const FIELDS_BY_HEADING: Record<string, 'manufacturer' | 'name' | 'status'> = {
  Manufacturer: 'manufacturer',
  'Fluid Name': 'name',
  'Applicable Allowance Times (ATs)': 'status',
};

const GROUPS_BY_STATUS: Record<string, AllowanceGroup | null> = {
  'ATs for Type III Fluids': 'III',
  'ATs for Type IV EG Fluids': 'IV-EG',
  'ATs for Type IV PG Fluids': 'IV-PG',
  'Fluid has not been validated': null,
};

/** Reads which allowance times each fluid may use. */
export function readValidationTable(table: PrintedTable): ValidationStatus[] {
  const [headings = [], ...rows] = table.rows;
  const columns = headings.map((heading) => ({
    heading,
    field: FIELDS_BY_HEADING[heading.text] ?? throwInTable(table, 'unknown column', heading.text),
  }));

  const statuses: ValidationStatus[] = [];
  let sectionTitle = '';
  for (const row of rows) {
    const rowText = joinCellTexts(row);
    if (SECTION_PATTERN.test(rowText)) {
      sectionTitle = rowText;
      continue;
    }
    const {
      manufacturer,
      name,
      status = '',
    } = Object.fromEntries(row.map((cell) => [findColumn(table, columns, cell).field, cell.text]));
    const allowanceGroup = GROUPS_BY_STATUS[status];
    if (!manufacturer || !name || allowanceGroup === undefined)
      throwInTable(table, 'unknown validation status', rowText);
    statuses.push({
      location: table.source.location,
      fluid_type: readFluidType(table, sectionTitle),
      manufacturer,
      name,
      allowanceGroup,
    });
  }
  return statuses;
}
