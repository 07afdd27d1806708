import { createGuidelinePages } from '../../test/fixtures/createGuidelinePages';
import { extractEdition } from './extractEdition';

const { records, notices } = extractEdition(createGuidelinePages(), []);
const brandTimes = records.holdoverTimes.filter(({ table }) => table === 'Adj-12');

it('makes the edition valid until 31 July after the season', () => {
  expect(records.edition).toMatchObject({
    season: '2030-2031',
    version: 'Original Issue',
    publishedAt: '2030-08-06',
    validUntil: '2031-07-31',
  });
});

it('takes the latest revision on the cover', () => {
  const pages = createGuidelinePages('6, 2030', '6, 2030 REVISION 1.1: JANUARY 9, 2031');

  expect(extractEdition(pages, []).records.edition).toMatchObject({
    version: 'Revision 1.1',
    publishedAt: '2031-01-09',
  });
});

it('applies the merged Type I frost time to every band', () => {
  expect(records.holdoverTimes.filter(({ weather }) => weather === 'activeFrost')).toMatchObject([
    { fluid_type: 'I', temperature_band_c: 'at or above -1', min_minutes: 41, max_minutes: 41 },
    { fluid_type: 'I', temperature_band_c: 'below -1', min_minutes: 41, max_minutes: 41 },
    { fluid_type: 'IV', temperature_band_c: 'at or above -1', min_minutes: 660, max_minutes: 660 },
  ]);
});

it('takes the fluid and flap setting from the title', () => {
  expect(brandTimes[0]).toMatchObject({ fluid_id: 'acme-super-shield', flaps: 'extended', page: '3' });
});

it('assigns each time to its column, band and mixture', () => {
  expect(
    brandTimes.map((time) => [
      time.weather,
      time.temperature_band_c,
      time.mixture,
      time.min_minutes,
      time.max_minutes,
    ]),
  ).toEqual([
    ['freezingDrizzle', 'at or above -3', '100/0', 31, 62],
    ['rainOnColdSoakedWing', 'at or above -3', '100/0', 7, 50],
    ['rainOnColdSoakedWing', 'at or above -3', '75/25', 4, 20],
    ['freezingDrizzle', 'below -3 to -14.5', '100/0', 21, 42],
  ]);
});

it('takes restrictions from the footnotes of headings and cells', () => {
  expect(brandTimes.map(({ restriction }) => restriction)).toEqual([
    null,
    'aboveZeroOnly',
    'aboveZeroOnly',
    'notBelowMinus10',
  ]);
});

it('takes the rotation speed of an allowance time from a footnote on the next page', () => {
  expect(records.allowanceTimes).toMatchObject([
    { weather: 'icePelletsWithSnow', temperature_band_c: '0 to -5', min_rotation_speed_kt: 115, minutes: 33 },
  ]);
});

it('reads the visibility limits in both units', () => {
  const column = records.visibilities.filter(
    (row) => row.lighting === 'night' && row.temperature_band_c === 'above -1',
  );

  expect(column).toMatchObject([
    { max_visibility_sm: 1.25, max_visibility_m: 2000, intensity: 'heavy' },
    { max_visibility_sm: null, max_visibility_m: null, intensity: 'light' },
  ]);
});

it('reads the LOUTs of each listed mixture', () => {
  expect(records.fluids).toMatchObject([
    { name: 'Shield', mixture: '100/0', lout_low_speed_c: null, lout_high_speed_c: -22 },
    { name: 'Super Shield®', mixture: '100/0', lout_low_speed_c: -20, lout_high_speed_c: -27.5 },
    { name: 'Super Shield®', mixture: '75/25', lout_low_speed_c: null, lout_high_speed_c: -13 },
  ]);
});

it('gives only validated fluids an allowance group', () => {
  expect(records.fluids.map((fluid) => fluid.allowance_group)).toEqual([null, 'IV-PG', 'IV-PG']);
});

it('reports a validated fluid that is not listed', () => {
  expect(notices).toContainEqual(expect.stringContaining('Page 4: Withdrawn has a validation status'));
});

describe.each([
  ['another spelling', { manufacturer: 'ACME', name: 'SUPER-SHIELD™' }],
  ['a former manufacturer name', { manufacturer: 'Apex', name: 'Super Shield®' }],
])('a fluid that the previous edition has under %s', (_title, names) => {
  const extraction = extractEdition(createGuidelinePages(), [
    { fluid_id: 'stable-id', fluid_type: 'IV', ...names },
  ]);

  it('keeps its id', () => {
    expect(extraction.records.holdoverTimes.at(-1).fluid_id).toBe('stable-id');
  });

  it('is not listed as new', () => {
    expect(extraction.notices.filter((notice) => notice.startsWith('New'))).toEqual([
      'New fluid: Type IV Acme Ltd. Shield (acme-shield)',
    ]);
  });
});

it.each([
  ['Page 1: not the tagged PDF of the FAA', 'FAA HOLDOVER TIME', 'OTHER'],
  ['Page 2: unknown table: "RIME ICE HOLDOVER TIMES', 'ACTIVE FROST', 'RIME ICE'],
  ['Page 2: unknown table: "CHART 11', 'TABLE 11', 'CHART 11'],
  ['Page 2: column is not one time for all bands', '0:41~2', '0:41'],
  ['Page 3: table of a fluid that is not listed', 'ACME SUPER SHIELD®', 'ACME NOVA'],
  ['Page 3: unknown column: "Heavy Snow"', 'Freezing Drizzle', 'Heavy Snow'],
  ['Page 3: unknown temperature band: "below -3 to LOUT', '-14.5 °C', 'LOUT'],
  ['Page 3: unknown time: "0:31 - 1:0211"', '1:02', '1:0211'],
  ['Page 3: cell in no known column: "0:01"', '0:07 - 0:50', '0:07 - 0:50|0:01'],
  ['Page 3: no footnote for mark 3', '0:42^2', '0:42^3'],
  ['Page 3: unknown footnote', 'below -10 °C (14 °F)', 'below -8 °C (18 °F)'],
  ['Page 3: duplicate of the row', '|75/25|N/A', '|100/0|N/A'],
  ['Page 3: Table Adj-12: minimum 91 is above maximum 62', '0:31', '1:31'],
  ['Page 4: unknown validation status', 'Fluid has not been validated', 'Pending'],
  ['Page 5: unknown precipitation', 'with Light Snow', 'with Heavy Snow'],
  ['Page 7: unknown column', '|Night', '|Dusk'],
  ['Page 7: row without 4 intensities', '|Moderate|Heavy', '|Heavy'],
  ['Page 8: unknown LOUT: "22"', '|-22|', '|22|'],
])('throws "%s"', (expectedMessage, pattern, replacement) => {
  expect(() => extractEdition(createGuidelinePages(pattern, replacement), [])).toThrow(expectedMessage);
});
