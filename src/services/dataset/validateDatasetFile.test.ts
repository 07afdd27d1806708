import { loadBundledDatasetFile } from './loadBundledDataset';
import { validateDatasetFile } from './validateDatasetFile';
import { PUBLISHERS } from './vocabulary';

let file;
let genericTable;

beforeEach(() => {
  file = JSON.parse(JSON.stringify(loadBundledDatasetFile('FAA')));
  genericTable = file.holdoverTables.find(
    ({ fluidType, fluidId, columns }) => fluidType === 'IV' && fluidId === null && columns.length > 1,
  );
});

function expectProblem(expectedText) {
  expect(validateDatasetFile(file)).toEqual({
    kind: 'invalid',
    problems: expect.arrayContaining([expect.stringContaining(expectedText)]),
  });
}

it.each(PUBLISHERS)('accepts the bundled %s file unchanged', (publisher) => {
  const bundledFile = loadBundledDatasetFile(publisher);

  expect(validateDatasetFile(bundledFile)).toEqual({ kind: 'valid', file: bundledFile });
});

it.each([null, 'text', 7, {}])('refuses %j', (value) => {
  expect(validateDatasetFile(value).kind).toBe('invalid');
});

it('refuses an edition that expires before its publication', () => {
  file.edition.validUntil = '2001-07-31';
  expectProblem('validUntil 2001-07-31 is before publishedAt');
});

it('refuses a negative LOUT buffer', () => {
  file.loutBufferC = -7;
  expectProblem('loutBufferC: expected a number from 0');
});

describe('fluids', () => {
  it('refuses a duplicate id', () => {
    file.fluids.push(file.fluids[0]);
    expectProblem('two definitions share this id');
  });

  it('refuses a listing without any LOUT', () => {
    file.fluids[0].listings[0].loutC = { low: null, middle: null, high: null };
    expectProblem('has no LOUT');
  });

  it('refuses the EG allowance times for a PG fluid', () => {
    file.fluids.find((fluid) => fluid.allowanceGroup === 'IV-PG').allowanceGroup = 'IV-EG';
    expectProblem('allowance group IV-EG does not match a Type IV PG fluid');
  });
});

describe('holdover tables', () => {
  it('refuses an unreadable band', () => {
    genericTable.rows[0].band = 'cold';
    expectProblem('expected a temperature band');
  });

  it('refuses bands that share only a limit', () => {
    genericTable.rows.find((row) => row.band === 'below -3 to -8').band = '-3 to -8';
    expectProblem('bands "at or above -3" and "-3 to -8" overlap');
  });

  it('refuses a minimum above the maximum', () => {
    genericTable.rows[0].cells[0] = [61, 60];
    expectProblem('minimum 61 is above maximum 60');
  });

  it.each([-1, 30.5, 1441, '30', null])('refuses %j as a maximum', (maxMinutes) => {
    genericTable.rows[0].cells[0] = [0, maxMinutes];
    expectProblem('cells.0.1');
  });

  it('refuses an unknown restriction', () => {
    genericTable.rows[0].cells[0] = [30, 60, 'daylightOnly'];
    expectProblem('cells.0.2');
  });

  it('refuses a row with a missing cell', () => {
    genericTable.rows[0].cells.shift();
    expectProblem('a row has 8 cells for 9 columns');
  });

  it('refuses an unknown fluid', () => {
    genericTable.fluidId = 'unlisted';
    expectProblem('unknown fluid "unlisted"');
  });

  it('refuses a fluid of another type', () => {
    genericTable.fluidId = file.fluids[0].id;
    expectProblem('is Type I, not Type IV');
  });

  it('refuses a column for every intensity beside a column for one', () => {
    genericTable.columns.find((column) => column.intensity === 'veryLight').intensity = null;
    expectProblem('two snow columns serve the same intensity');
  });

  it('refuses two tables for the same conditions', () => {
    file.holdoverTables.push({ ...genericTable, wingSurface: 'composite' });
    expectProblem('serve the same conditions');
  });
});

describe('degree-specific tables', () => {
  it('refuses a duplicate temperature', () => {
    const { rows } = file.degreeSpecificTables[0];
    rows.push(rows[0]);
    expectProblem('duplicate row for 0 °C');
  });

  it('refuses the standard table of another fluid', () => {
    file.degreeSpecificTables[0].standardTable = genericTable.table;
    expectProblem('no standard table has this number');
  });
});

it('refuses overlapping allowance bands', () => {
  file.allowanceTables[0].rows[0].band = 'at or above 0';
  expectProblem('bands "at or above 0" and "0 to -5" overlap');
});

describe('visibility table', () => {
  function removeRows(predicate) {
    file.visibilityTable.rows = file.visibilityTable.rows.filter((row, index) => !predicate(row, index));
  }

  it('refuses a missing cell', () => {
    removeRows((_row, index) => index === 0);
    expectProblem('no row for the limit 0.375 SM, 600 m');
  });

  it('refuses a missing lighting', () => {
    removeRows((row) => row.lighting === 'night');
    expectProblem('night: the bands must cover every temperature');
  });

  it('refuses a missing band', () => {
    removeRows((row) => row.band === 'above -1');
    expectProblem('day: the bands must cover every temperature');
  });

  it('refuses a table that ends at a maximum visibility', () => {
    removeRows((row) => row.maxVisibilityM === null);
    expectProblem('the rows without a maximum visibility are missing');
  });

  it('refuses descending rows', () => {
    file.visibilityTable.rows.reverse();
    expectProblem('the visibility must ascend');
  });

  it('refuses lighter snow at a lower visibility', () => {
    file.visibilityTable.rows[0].intensity = 'light';
    expectProblem('must not become heavier');
  });
});
